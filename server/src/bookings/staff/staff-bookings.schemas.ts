import { z } from "zod";
import {
  createTextSchema,
  dateSchema,
  idSchema,
  versionSchema,
} from "../../common/field.schemas.js";
import { BOOKING_ACTIONS, bookingActorEnum } from "../../database/schema/bookings.js";
import { MAX_REASON_LENGTH } from "../booking-limits.js";
import {
  bookingEditsSchema,
  pageQuerySchema,
  phoneGuestSchema,
} from "../booking-requests.schemas.js";
import { bookingKindSchema, bookingSchema, bookingStatusSchema } from "../bookings.schemas.js";

const MAX_SEARCH_LENGTH = 100;

export const staffBookingsFilterSchema = z.object({
  search: createTextSchema(0, MAX_SEARCH_LENGTH)
    .optional()
    .describe("A code, or the starts of the words of a name; case and accents are ignored"),
  startDate: dateSchema.optional().describe("The first serviceDate"),
  endDate: dateSchema.optional().describe("Inclusive"),
  venueId: idSchema.optional(),
  kind: bookingKindSchema.optional(),
  status: bookingStatusSchema.optional(),
  order: z.enum(["asc", "desc"]).default("asc").describe("By serviceDate, then startAt"),
});

export const staffBookingsQuerySchema = staffBookingsFilterSchema.extend(pageQuerySchema.shape);

export const bookingVersionRequestSchema = z
  .object({ version: versionSchema })
  .meta({ id: "BookingVersionRequest" });

export const declineRequestSchema = z
  .object({ version: versionSchema, reason: createTextSchema(1, MAX_REASON_LENGTH) })
  .meta({ id: "DeclineRequest" });

export const cancelBookingRequestSchema = z
  .object({ version: versionSchema, reason: createTextSchema(0, MAX_REASON_LENGTH).nullish() })
  .meta({ id: "CancelBookingRequest" });

export const updateStaffBookingRequestSchema = bookingEditsSchema
  .extend({ ...phoneGuestSchema.partial().shape, version: versionSchema })
  .meta({ id: "UpdateStaffBookingRequest" });

export const staffBookingSchema = bookingSchema
  .extend({
    guestName: z
      .string()
      .nullable()
      .describe("null once the account is deleted or the phone guest is erased"),
    guestPhone: z.string().nullable(),
    guestEmail: z.string().nullable(),
    source: z.enum(["app", "phone"]).meta({ id: "BookingSource" }),
    version: z.int(),
  })
  .meta({ id: "StaffBooking" });

export const staffBookingPageSchema = z
  .object({ items: z.array(staffBookingSchema), nextCursor: z.string().nullable() })
  .meta({ id: "StaffBookingPage" });

const bookingHistoryEntrySchema = z
  .object({
    id: z.int(),
    action: z.enum(BOOKING_ACTIONS).meta({ id: "BookingAction" }),
    status: bookingStatusSchema,
    actor: z.enum(bookingActorEnum.enumValues).meta({ id: "BookingActor" }),
    staffName: z.string().nullable(),
    reason: z.string().nullable(),
    createdAt: z.string(),
  })
  .meta({ id: "BookingHistoryEntry" });

export const staffBookingDetailSchema = staffBookingSchema
  .extend({ history: z.array(bookingHistoryEntrySchema).describe("Oldest first") })
  .meta({ id: "StaffBookingDetail" });

export type StaffBookingsFilter = z.infer<typeof staffBookingsFilterSchema>;
export type StaffBookingsQuery = z.infer<typeof staffBookingsQuerySchema>;
export type BookingVersionRequest = z.infer<typeof bookingVersionRequestSchema>;
export type DeclineRequest = z.infer<typeof declineRequestSchema>;
export type CancelBookingRequest = z.infer<typeof cancelBookingRequestSchema>;
export type UpdateStaffBookingRequest = z.infer<typeof updateStaffBookingRequestSchema>;
export type StaffBooking = z.infer<typeof staffBookingSchema>;
export type StaffBookingPage = z.infer<typeof staffBookingPageSchema>;
export type StaffBookingDetail = z.infer<typeof staffBookingDetailSchema>;
