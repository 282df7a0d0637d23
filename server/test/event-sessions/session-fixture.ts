import { buildSessionRequest, postAsNewVisitor } from "../support/booking-requests.js";
import { createEvent, createEventSession } from "../support/factories.js";
import { createManagerClient } from "../support/inventory.js";
import type { TestServer } from "../support/test-server.js";

/** A session on 12 June from 21:00 to 23:00 with capacity 10, and its venue's manager. */
export async function setUpSession(
  server: TestServer,
  overrides: Parameters<typeof createEventSession>[1] = {},
) {
  const { id: eventId, venueId } = await createEvent(server);
  const { id } = await createEventSession(server, { eventId, ...overrides });
  return {
    eventId,
    path: `/staff/event-sessions/${id}`,
    client: await createManagerClient(server, venueId),
    bookSession: (guests: number) =>
      postAsNewVisitor(server, buildSessionRequest({ id }, { guests })),
  };
}
