import { type Column, inArray, type SQL } from "drizzle-orm";
import type { Staff } from "./principals.js";

/** A `WHERE` condition that keeps the rows of the venues that `staff` may access. */
export function createVenueScopeCondition(staff: Staff, venueIdColumn: Column): SQL | undefined {
  return staff.role === "administrator" ? undefined : inArray(venueIdColumn, staff.venueIds);
}
