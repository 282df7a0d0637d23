import * as api from "@meltem/api-client";
import { VISITOR_PROFILE } from "../support/fixtures";
import { addIdempotencyKey, type VisitorSession } from "../support/sessions";

export async function createEnquiry(
  visitor: VisitorSession,
  residence: api.StaffVenue,
): Promise<void> {
  await api.createEnquiry({
    ...addIdempotencyKey(visitor),
    body: {
      ...VISITOR_PROFILE,
      email: visitor.email,
      venueId: residence.id,
      message: "Could we view the villa on Saturday?",
    },
  });
}
