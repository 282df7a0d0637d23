import type { Booking, PricedNight } from "@meltem/api-client";
import type { IsoDate } from "@/domain/time";
import { ProblemError } from "./problems";
import type { AvailabilityState } from "./routes/availability";

interface CapacityCounter {
  remainingCapacity: number;
}

export interface RoomNight extends PricedNight, CapacityCounter {
  roomTypeId: string;
}

export function listRoomNights(
  { roomNights }: AvailabilityState,
  roomTypeId: string,
  { checkIn, checkOut }: { checkIn: IsoDate; checkOut: IsoDate },
): RoomNight[] {
  return roomNights.filter(
    night => night.roomTypeId === roomTypeId && night.date >= checkIn && night.date < checkOut,
  );
}

function listCounters(state: AvailabilityState, booking: Booking): CapacityCounter[] {
  const { refId, checkIn, checkOut } = booking;
  if (checkIn && checkOut) return listRoomNights(state, refId, { checkIn, checkOut });
  return [...state.tableSlots, ...state.eventSessions].filter(({ id }) => id === refId);
}

function getQuantity({ kind, guests }: Booking): number {
  return kind === "room" ? 1 : guests;
}

/** Throws a 409, and changes nothing, if any counter of `booking` is too low. */
export function reserveCapacity(state: AvailabilityState, booking: Booking): void {
  const counters = listCounters(state, booking);
  if (counters.some(counter => counter.remainingCapacity < getQuantity(booking))) {
    throw new ProblemError("capacity_unavailable", { refId: booking.refId });
  }
  for (const counter of counters) counter.remainingCapacity -= getQuantity(booking);
}

export function releaseCapacity(state: AvailabilityState, booking: Booking): void {
  for (const counter of listCounters(state, booking)) {
    counter.remainingCapacity += getQuantity(booking);
  }
}

/** A copy of `state` whose counters can be changed without changing the original's. */
export function copyCounters<State extends AvailabilityState>(state: State): State {
  const { roomNights, tableSlots, eventSessions } = state;
  return { ...state, ...structuredClone({ roomNights, tableSlots, eventSessions }) };
}
