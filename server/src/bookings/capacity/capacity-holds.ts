import type { HeldNight } from "../../rooms/room-availability.service.js";
import type { BookingState } from "../booking-context.js";
import { CAPACITY_HOLDING_STATUSES } from "../rules/booking-status.js";

export type CapacityResource = "roomNight" | "tableSlot" | "eventSession";

interface CapacityTarget {
  resource: CapacityResource;
  refId: string;
  /** The booking's times. */
  startAt: Date;
  endAt: Date;
}

/** A booking's share of the booked count of one room night, table slot or session. */
interface CapacityHold extends CapacityTarget {
  date: string;
  count: number;
}

export interface CapacityChange extends CapacityTarget {
  /** Selects the nights of a room type. A slot or a session is selected by `refId` alone. */
  dates: string[];
  /** Positive to reserve, negative to release. */
  countDelta: number;
}

/** The nights of the stay, and those that only its change request needs. */
export function listHeldNights({ booking, changeRequest }: BookingState): HeldNight[] {
  const nights = (booking.nights ?? []).map(night => ({ ...night, roomTypeId: booking.refId }));
  if (!changeRequest) {
    return nights;
  }
  const { roomTypeId } = changeRequest;
  const extraNights = changeRequest.nights
    .filter(
      ({ date }) => !nights.some(held => held.roomTypeId === roomTypeId && held.date === date),
    )
    .map(night => ({ ...night, roomTypeId }));
  return [...nights, ...extraNights];
}

/**
 * The net changes to the booked counts when `previousStates` become `nextStates`. What both hold
 * cancels out, which is how a booking's own capacity counts as free.
 */
export function listCapacityChanges(
  previousStates: BookingState[],
  nextStates: BookingState[],
): CapacityChange[] {
  const releases = previousStates.flatMap(listHolds).map(hold => ({ ...hold, count: -hold.count }));
  const netHolds = new Map<string, CapacityHold>();
  for (const hold of [...releases, ...nextStates.flatMap(listHolds)]) {
    const key = `${hold.refId} ${hold.date}`;
    netHolds.set(key, { ...hold, count: hold.count + (netHolds.get(key)?.count ?? 0) });
  }
  return groupHoldDates([...netHolds.values()].filter(hold => hold.count !== 0));
}

function listHolds(state: BookingState): CapacityHold[] {
  const { kind, status, refId, serviceDate, startAt, endAt, guests } = state.booking;
  if (!CAPACITY_HOLDING_STATUSES.includes(status)) {
    return [];
  }
  if (kind === "room") {
    return listHeldNights(state).map(night => ({
      resource: "roomNight",
      refId: night.roomTypeId,
      startAt,
      endAt,
      date: night.date,
      count: 1,
    }));
  }
  const resource = kind === "table" ? "tableSlot" : "eventSession";
  return [{ resource, refId, startAt, endAt, date: serviceDate, count: guests }];
}

/** Nights that change by the same count share one statement. */
function groupHoldDates(holds: CapacityHold[]): CapacityChange[] {
  const changes = new Map<string, CapacityChange>();
  for (const { date, count, ...target } of holds) {
    const key = `${target.refId} ${count}`;
    const dates = [...(changes.get(key)?.dates ?? []), date];
    changes.set(key, { ...target, dates, countDelta: count });
  }
  return [...changes.values()];
}
