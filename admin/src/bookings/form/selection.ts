import type { BookingKind, StaffBooking } from "@meltem/api-client";
import type { BookingOption } from "./bookingOptions";
import type { Party } from "./party";

/** The values that a new and a modified booking have in common. */
export interface Selection extends Party {
  kind: BookingKind;
  /** The hotel, the restaurant or the event. */
  offerId: string | null;
  /** For a stay, the check-in date. */
  date: string;
  /** Ignored unless `kind` is room. */
  checkOut: string;
  /** The room type, table slot or session. */
  refId: string | null;
  note: string;
}

export function toSelection(booking: StaffBooking): Selection {
  return {
    kind: booking.kind,
    offerId: booking.eventId ?? booking.venueId,
    date: booking.serviceDate,
    checkOut: booking.checkOut ?? booking.serviceDate,
    refId: booking.refId,
    guests: booking.guests,
    children: booking.children,
    childAges: booking.childAges,
    note: booking.note ?? "",
  };
}

/** A `refId` that is not among the available `options` becomes null, which fails validation. */
export function toRequestFields(selection: Selection, options: BookingOption[] = []): object {
  const { kind, guests, children, childAges, note, date, checkOut } = selection;
  const option = options.find(({ id, isAvailable }) => isAvailable && id === selection.refId);
  const fields = { kind, refId: option?.id ?? null, guests, children, childAges, note };
  if (kind !== "room") return fields;
  return { ...fields, checkIn: date, checkOut, expectedTotalPrice: option?.totalPrice };
}
