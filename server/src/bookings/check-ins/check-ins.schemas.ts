import { z } from "zod";
import { idSchema } from "../../common/field.schemas.js";
import { staffBookingSchema } from "../staff/staff-bookings.schemas.js";

/** The capacity of a QR code, so that any scan gets an outcome. */
const MAX_SCANNED_LENGTH = 7089;

export const checkInRequestSchema = z
  .object({
    code: z.string().min(1).max(MAX_SCANNED_LENGTH).describe("As scanned or typed"),
    venueId: idSchema
      .optional()
      .describe("The entrance. Without it, any venue of the staff member"),
  })
  .meta({ id: "CheckInRequest" });

/** What door staff need: no contact details and no prices. */
const checkInBookingSchema = staffBookingSchema
  .pick({
    id: true,
    code: true,
    kind: true,
    status: true,
    title: true,
    serviceDate: true,
    startAt: true,
    endAt: true,
    guestName: true,
    guests: true,
    children: true,
    childAges: true,
    note: true,
    checkedInAt: true,
  })
  .meta({ id: "CheckInBooking" });

const checkInOutcomeSchema = z
  .enum(["valid", "already_used", "cancelled", "pending", "wrong_day", "wrong_venue", "unknown"])
  .meta({ id: "CheckInOutcome" });

export const checkInResultSchema = z
  .object({
    outcome: checkInOutcomeSchema,
    venueName: z.string().nullable().describe("The booking's venue; null for unknown"),
    booking: checkInBookingSchema.nullable().describe("null for wrong_venue and unknown"),
  })
  .meta({ id: "CheckInResult" });

export type CheckInRequest = z.infer<typeof checkInRequestSchema>;
export type CheckInOutcome = z.infer<typeof checkInOutcomeSchema>;
export type CheckInResult = z.infer<typeof checkInResultSchema>;
