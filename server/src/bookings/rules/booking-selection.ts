import { toIstanbulDate } from "../../common/istanbul-time.js";
import { ProblemException } from "../../common/problem.js";
import type { BookingKind, BookingRow } from "../../database/schema/bookings.js";
import type { StayDates } from "../../rooms/stay-dates.js";
import type { BookingEdits } from "../booking-requests.schemas.js";

interface CommonSelection {
  refId: string;
  guests: number;
  children: number;
  childAges: number[];
}

export interface StaySelection extends CommonSelection, StayDates {
  kind: "room";
  expectedTotalPrice?: string;
}

/** A table slot or a session. */
export interface SeatSelection extends CommonSelection {
  kind: Exclude<BookingKind, "room">;
}

/** What a requester chose: the input of the rules, for a new booking and for a modified one. */
export type BookingSelection = StaySelection | SeatSelection;

/** The selection of `booking`, with the fields that `edits` sets replaced. */
export function toSelection(booking: BookingRow, edits: BookingEdits = {}): BookingSelection {
  const common = {
    refId: edits.refId ?? booking.refId,
    guests: edits.guests ?? booking.guests,
    children: edits.children ?? booking.children,
    childAges: edits.childAges ?? (edits.children === 0 ? [] : booking.childAges),
  };
  if (booking.kind === "room") {
    const checkIn = edits.checkIn ?? toIstanbulDate(booking.startAt);
    const checkOut = edits.checkOut ?? toIstanbulDate(booking.endAt);
    return { ...common, kind: booking.kind, checkIn, checkOut };
  }
  if (edits.checkIn || edits.checkOut) {
    throw new ProblemException(
      "invalid_request",
      `checkIn and checkOut need kind room, found ${booking.kind}`,
    );
  }
  return { ...common, kind: booking.kind };
}
