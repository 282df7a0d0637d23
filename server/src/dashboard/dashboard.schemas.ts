import { z } from "zod";
import { bookingKindSchema } from "../bookings/bookings.schemas.js";
import { staffBookingSchema } from "../bookings/staff/staff-bookings.schemas.js";
import { idSchema } from "../common/field.schemas.js";

export const MAX_DASHBOARD_LIST_LENGTH = 50;
export const OCCUPANCY_DAY_COUNT = 14;

export const dashboardQuerySchema = z.object({
  venueId: idSchema.optional().describe("Without it, every venue of the staff member"),
});

const bookingListSchema = z.array(staffBookingSchema).max(MAX_DASHBOARD_LIST_LENGTH);

const occupancySchema = z
  .object({
    kind: bookingKindSchema,
    days: z
      .array(z.object({ date: z.string(), capacity: z.int(), bookedCount: z.int() }))
      .describe(`${OCCUPANCY_DAY_COUNT} days from today, counted in rooms or in guests`),
  })
  .meta({ id: "Occupancy" });

export const dashboardSchema = z
  .object({
    date: z.string(),
    generatedAt: z.string().describe("The age of a request is this minus its createdAt"),
    arrivalCount: z.int().describe("Today's pending, confirmed and completed bookings"),
    arrivingGuestCount: z.int(),
    checkedInCount: z.int().describe("In bookings"),
    arrivals: bookingListSchema.describe(
      "Today's arrivals that have not ended, those still expected first",
    ),
    pendingBookingCount: z.int(),
    pendingBookings: bookingListSchema.describe("Oldest first"),
    changeRequestCount: z.int(),
    changeRequests: bookingListSchema.describe(
      "Bookings with a changeRequest, oldest request first",
    ),
    newEnquiryCount: z.int(),
    occupancy: z.array(occupancySchema).describe("One item for each kind that has inventory"),
  })
  .meta({ id: "Dashboard" });

export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;
export type Occupancy = z.infer<typeof occupancySchema>;
export type Dashboard = z.infer<typeof dashboardSchema>;
