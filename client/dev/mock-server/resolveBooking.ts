import type { Booking, CreateBookingRequest, StayBookingRequest } from "@meltem/api-client";
import { listRoomNights } from "./capacity";
import { createSessionBooking, createStayBooking, createTableBooking } from "./factories/bookings";
import { ProblemError } from "./problems";
import { listRoomTypes } from "./routes/availability";
import type { MockState } from "./state";

export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) throw new ProblemError("not_found", { detail: `No item with id ${id}` });
  return item;
}

function resolveStay(
  state: MockState,
  { expectedTotalPrice, ...fields }: StayBookingRequest,
): Booking {
  const roomType = getById(listRoomTypes(state), fields.refId);
  const hotel = getById(state.venues, roomType.venueId);
  const roomNights = listRoomNights(state, roomType.id, fields);
  const nights = roomNights.map(({ date, rate }) => ({ date, rate }));
  const booking = createStayBooking(hotel, roomType, { ...fields, nights });
  if (booking.totalPrice && Number(booking.totalPrice) !== Number(expectedTotalPrice)) {
    throw new ProblemError("price_changed", { totalPrice: booking.totalPrice });
  }
  return booking;
}

/** The booking that `request` describes, filled in from the fixtures. It takes no capacity. */
export function resolveBooking(state: MockState, request: CreateBookingRequest): Booking {
  const fields = { ...request, note: request.note || null };
  if (fields.kind === "room") return resolveStay(state, fields);
  if (fields.kind === "table") {
    const slot = getById(state.tableSlots, fields.refId);
    return createTableBooking(getById(state.venues, slot.venueId), slot, fields);
  }
  const session = getById(state.eventSessions, fields.refId);
  const event = getById(state.events, session.eventId);
  return createSessionBooking(getById(state.venues, event.venueId), event, session, fields);
}
