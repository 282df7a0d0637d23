import * as api from "@meltem/api-client";
import { addIdempotencyKey, type StaffSession, type VisitorSession } from "../support/sessions";
import { STAY_DATES } from "./rooms";

async function createBooking(
  visitor: VisitorSession,
  body: api.CreateBookingRequest,
): Promise<api.Booking> {
  return (await api.createBooking({ ...addIdempotencyKey(visitor), body })).data;
}

export function bookTable(visitor: VisitorSession, slot: api.TableSlot): Promise<api.Booking> {
  return createBooking(visitor, { kind: "table", refId: slot.id, guests: 2 });
}

export function bookRoom(
  visitor: VisitorSession,
  roomType: api.StaffRoomType,
): Promise<api.Booking> {
  return createBooking(visitor, {
    kind: "room",
    refId: roomType.id,
    guests: 2,
    ...STAY_DATES,
    expectedTotalPrice: "12000.00",
  });
}

/** Takes capacity for a guest who has no account. */
export async function createPhoneBooking(
  staff: StaffSession,
  booking: api.CreateBookingRequest,
): Promise<api.StaffBookingDetail> {
  const body = { guestName: "Mert Demir", booking };
  return (await api.createPhoneBooking({ ...addIdempotencyKey(staff), body })).data;
}
