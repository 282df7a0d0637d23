import { inviteStaffMember, type StaffRole } from "@meltem/api-client";
import type { MailInbox } from "../support/mailInbox";
import { createStaffSession, type StaffSession } from "../support/sessions";

/** Invites a member for one venue, and signs them in. */
export async function createStaffMember(
  administrator: StaffSession,
  inbox: MailInbox,
  role: StaffRole,
  venueId: string,
): Promise<StaffSession> {
  const email = `${role}@example.com`;
  await inviteStaffMember({
    ...administrator,
    body: { name: "Can Öztürk", email, role, venueIds: [venueId], locale: "en" },
  });
  return createStaffSession(administrator.baseURL, inbox, email);
}
