import { randomUUID } from "node:crypto";
import type { EventSession } from "@meltem/api-client";
import { addMinutes } from "@/domain/time";

const SESSION_DURATION_MINUTES = 90;

/** By default on Saturday 12 June 2027 at 21:00, with every place free. */
export function createEventSession({
  startsAt = "2027-06-12T18:00:00.000Z",
  capacity = 40,
  ...overrides
}: Partial<EventSession> = {}): EventSession {
  return {
    id: randomUUID(),
    eventId: randomUUID(),
    startsAt,
    endsAt: addMinutes(startsAt, SESSION_DURATION_MINUTES).toISOString(),
    capacity,
    remainingCapacity: capacity,
    ...overrides,
  };
}
