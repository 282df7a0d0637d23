import { type Column, eq, type SQL } from "drizzle-orm";
import type { Staff } from "../access/principals.js";
import { createVenueScopeCondition } from "../access/venue-scope.js";

export interface VenueFilter {
  staff: Staff;
  /** A venue that `staff` may access. Without it, all of them. */
  venueId?: string;
}

export function createVenueCondition(
  { staff, venueId }: VenueFilter,
  column: Column,
): SQL | undefined {
  return venueId ? eq(column, venueId) : createVenueScopeCondition(staff, column);
}
