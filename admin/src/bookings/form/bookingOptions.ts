import type {
  Meal,
  RoomAvailability,
  StaffBooking,
  StaffEventSession,
  StaffTableSlot,
} from "@meltem/api-client";
import { formatSessionTimes } from "@/domain/formatters";

/** A date with fewer sessions is followed by the next ones, so that a rare event is easy to find. */
const MIN_SESSION_OPTION_COUNT = 6;

/** A room type, table slot or session in the picker. */
export interface BookingOption {
  id: string;
  title: string;
  /** In rooms for a stay, and otherwise in guests. */
  remainingCount: number;
  isAvailable: boolean;
  /** Rooms only. */
  totalPrice?: string;
  /** Table slots only. */
  meal?: Meal;
  /** Sessions only. */
  date?: string;
}

interface SeatSearch {
  date: string;
  guests: number;
  now: Date;
  /** The booking being modified, whose own seats count as free. */
  booking?: Pick<StaffBooking, "refId" | "guests">;
}

export function toRoomOptions(rooms: RoomAvailability[]): BookingOption[] {
  return rooms.map(({ roomType, availableCount, totalPrice }) => ({
    id: roomType.id,
    title: roomType.name,
    remainingCount: availableCount,
    isAvailable: true,
    totalPrice,
  }));
}

export function toTableOptions(slots: StaffTableSlot[], search: SeatSearch): BookingOption[] {
  return slots
    .filter(slot => new Date(slot.endsAt) > search.now)
    .filter(slot => !slot.closed || slot.id === search.booking?.refId)
    .map(({ id, time, meal, closed, capacity, bookedCount }) => ({
      ...toSeatOption(id, time, closed ? 0 : capacity - bookedCount, search),
      meal,
    }));
}

/** `sessions` are in order of start, from `search.date` on. */
export function toSessionOptions(
  sessions: StaffEventSession[],
  search: SeatSearch,
): BookingOption[] {
  return sessions
    .filter(session => !session.cancelledAt && new Date(session.endsAt) > search.now)
    .filter((session, index) => session.date === search.date || index < MIN_SESSION_OPTION_COUNT)
    .map(session => ({
      ...toSeatOption(session.id, formatSessionTimes(session), session.remainingCapacity, search),
      date: session.date,
    }));
}

function toSeatOption(
  id: string,
  title: string,
  freeCount: number,
  { guests, booking }: SeatSearch,
): BookingOption {
  const remainingCount = freeCount + (booking?.refId === id ? booking.guests : 0);
  return { id, title, remainingCount, isAvailable: remainingCount >= guests };
}
