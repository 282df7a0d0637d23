import { z } from "zod";
import { createDateRangeSchema } from "../common/date-range.js";
import { idSchema } from "../common/field.schemas.js";
import type { EventSessionRow } from "../database/schema/events.js";
import { eventKindSchema } from "../events/events.schemas.js";

const MAX_SESSION_RANGE_DAYS = 366;

export const sessionDateRangeSchema = createDateRangeSchema(MAX_SESSION_RANGE_DAYS);

export const eventSessionsQuerySchema = sessionDateRangeSchema.safeExtend({
  eventId: idSchema.optional(),
  kind: eventKindSchema.optional(),
});

export const eventSessionSchema = z
  .object({
    id: z.string(),
    eventId: z.string(),
    startsAt: z.string(),
    endsAt: z.string(),
    capacity: z.int(),
    remainingCapacity: z.int().describe("0 when the session is sold out"),
  })
  .meta({ id: "EventSession" });

export type EventSessionsQuery = z.infer<typeof eventSessionsQuerySchema>;
export type EventSession = z.infer<typeof eventSessionSchema>;

export function toEventSession(row: EventSessionRow): EventSession {
  return {
    id: row.id,
    eventId: row.eventId,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    capacity: row.capacity,
    remainingCapacity: row.capacity - row.bookedCount,
  };
}
