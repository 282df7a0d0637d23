import { gt, inArray, type Placeholder, type SQL, sql } from "drizzle-orm";
import { bookings } from "../database/schema/bookings.js";
import { ACTIVE_STATUSES } from "./rules/booking-status.js";

export const IS_ACTIVE = inArray(bookings.status, ACTIVE_STATUSES);

/** Includes a booking in progress. */
export function createUpcomingCondition(now: Date | Placeholder): SQL {
  return sql`(${IS_ACTIVE} and ${gt(bookings.endAt, now)})`;
}
