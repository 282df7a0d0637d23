import { assertVenueAccess, type Staff } from "../access/principals.js";
import { ProblemException } from "../common/problem.js";
import type { Executor } from "../database/database.js";
import type { BookingRow, ChangeRequestRow } from "../database/schema/bookings.js";

/** The sender of a request. */
export type Requester = { type: "visitor"; userId: string } | { type: "staff"; staff: Staff };

export type Actor = Requester | { type: "system" };

/** What every step of one booking transaction shares. */
export interface BookingContext {
  transaction: Executor;
  actor: Actor;
  now: Date;
}

/** Everything about a booking that holds capacity. */
export interface BookingState {
  booking: BookingRow;
  changeRequest: ChangeRequestRow | null;
}

/** Another visitor's booking is reported as missing, so that its existence stays private. */
export function assertBookingAccess(
  actor: Actor,
  bookingId: string,
  state: BookingState | undefined,
): asserts state is BookingState {
  if (!state || (actor.type === "visitor" && state.booking.userId !== actor.userId)) {
    throw new ProblemException("not_found", `No booking with id ${bookingId}`);
  }
  if (actor.type === "staff") {
    assertVenueAccess(actor.staff, state.booking.venueId);
  }
}
