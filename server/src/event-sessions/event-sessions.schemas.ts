import { z } from "zod";
import { createDateRangeSchema } from "../common/date-range.js";
import { idSchema } from "../common/field.schemas.js";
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
