import { isEqual } from "date-fns/isEqual";
import type { TableSlotRow } from "../database/schema/tables.js";
import type { ScheduledSlot } from "./slot-schedule.js";

export interface SlotChange extends ScheduledSlot {
  /** Set for a slot that is already stored. */
  id?: string;
  closed: boolean;
}

/**
 * The rows to write so that `storedSlots` match `scheduledSlots`. A slot that has left the
 * schedule is closed, not deleted, so that its bookings stay.
 */
export function listSlotChanges(
  storedSlots: TableSlotRow[],
  scheduledSlots: ScheduledSlot[],
): SlotChange[] {
  const storedSlotsByKey = new Map(storedSlots.map(slot => [getSlotKey(slot), slot]));
  const scheduledKeys = new Set(scheduledSlots.map(getSlotKey));

  const changes: SlotChange[] = [];
  for (const scheduledSlot of scheduledSlots) {
    const storedSlot = storedSlotsByKey.get(getSlotKey(scheduledSlot));
    if (!storedSlot || !matchesSchedule(storedSlot, scheduledSlot)) {
      changes.push({ ...scheduledSlot, id: storedSlot?.id, closed: false });
    }
  }
  for (const storedSlot of storedSlots) {
    if (!storedSlot.closed && !scheduledKeys.has(getSlotKey(storedSlot))) {
      changes.push({ ...storedSlot, closed: true });
    }
  }
  return changes;
}

function getSlotKey({ date, meal, time }: ScheduledSlot): string {
  return `${date} ${meal} ${time}`;
}

function matchesSchedule(storedSlot: TableSlotRow, scheduledSlot: ScheduledSlot): boolean {
  return (
    !storedSlot.closed &&
    storedSlot.capacity === scheduledSlot.capacity &&
    isEqual(storedSlot.endsAt, scheduledSlot.endsAt)
  );
}
