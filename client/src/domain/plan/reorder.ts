import type { PlanItem } from "@meltem/api-client";
import type { IsoDate } from "../time";
import { isItemActive, isOnAnotherDate } from "./dates";
import { isFlexible, sortItems } from "./items";
import { roundUpToStep, toMinuteRange, toTimeRange } from "./minuteRange";

interface Move {
  date: IsoDate;
  fromIndex: number;
  toIndex: number;
  getWalkMinutes(from: PlanItem, to: PlanItem): number;
}

/** An item while it is being re-timed. */
interface Slot {
  item: PlanItem;
  startMinute: number;
  durationMinutes: number;
  isShifted: boolean;
}

/** The least number of minutes from the start of `first` to the start of `second`. */
type GetSpacing = (first: Slot, second: Slot) => number;

function toSlot(item: PlanItem, date: IsoDate): Slot {
  const { startMinute, endMinute } = toMinuteRange(date, item);
  return { item, startMinute, durationMinutes: endMinute - startMinute, isShifted: false };
}

function toItem({ item, startMinute, durationMinutes, isShifted }: Slot, date: IsoDate): PlanItem {
  const endMinute = startMinute + durationMinutes;
  return isShifted ? { ...item, ...toTimeRange(date, { startMinute, endMinute }) } : item;
}

/** Does nothing to an item that is not flexible. */
function shiftSlot(slot: Slot, startMinute: number): void {
  if (!isFlexible(slot.item)) return;
  slot.startMinute = Math.max(0, startMinute);
  slot.isShifted = true;
}

/** Delays each item that a shifted item now runs into, or that was shifted too early. */
function delayOverlappingSlots(slots: Slot[], getSpacing: GetSpacing): void {
  for (const [index, slot] of slots.entries()) {
    const previous = slots[index - 1];
    if (!previous || !(previous.isShifted || slot.isShifted)) continue;
    const earliestStart = previous.startMinute + getSpacing(previous, slot);
    if (slot.startMinute < earliestStart) shiftSlot(slot, earliestStart);
  }
}

/** Advances items that now run into a fixed one, but never into the fixed item before them. */
function advanceOverlappingSlots(slots: Slot[], getSpacing: GetSpacing): void {
  for (const [index, slot] of [...slots.entries()].reverse()) {
    const next = slots[index + 1];
    if (!next || !(next.isShifted || slot.isShifted)) continue;
    const fixedEndMinutes = slots
      .slice(0, index)
      .filter(earlier => !isFlexible(earlier.item))
      .map(earlier => earlier.startMinute + earlier.durationMinutes);
    const latestStart = Math.max(next.startMinute - getSpacing(slot, next), ...fixedEndMinutes);
    if (slot.startMinute > latestStart) shiftSlot(slot, latestStart);
  }
}

/**
 * Moves a flexible item, and re-times flexible items only, keeping their durations.
 * Where the gap between two fixed items is too short, the result has an overlap.
 */
export function moveItem(items: PlanItem[], move: Move): PlanItem[] {
  const { date, fromIndex, toIndex, getWalkMinutes } = move;
  const slots = items.map(item => toSlot(item, date));
  const moved = slots[fromIndex];
  const target = slots[toIndex];
  if (!moved || !target || moved === target || !isFlexible(moved.item)) return items;
  if (isOnAnotherDate(target.item, date)) return items;

  const getSpacing: GetSpacing = (first, second) =>
    first.durationMinutes + roundUpToStep(getWalkMinutes(first.item, second.item));

  const firstIndex = Math.min(fromIndex, toIndex);
  const affectedSlots = slots.slice(firstIndex, Math.max(fromIndex, toIndex) + 1);
  slots.splice(fromIndex, 1);
  slots.splice(toIndex, 0, moved);

  if (affectedSlots.every(slot => isFlexible(slot.item))) {
    // The items exchange their start times, which keeps the breaks of the day where they were.
    for (const [offset, startMinute] of affectedSlots.map(slot => slot.startMinute).entries()) {
      const slot = slots[firstIndex + offset];
      if (slot) shiftSlot(slot, startMinute);
    }
  } else if (toIndex < fromIndex) {
    shiftSlot(moved, target.startMinute - getSpacing(moved, target));
  } else {
    shiftSlot(moved, target.startMinute + getSpacing(target, moved));
  }

  const activeSlots = slots.filter(slot => isItemActive(slot.item, date));
  delayOverlappingSlots(activeSlots, getSpacing);
  advanceOverlappingSlots(activeSlots, getSpacing);
  return sortItems(slots.map(slot => toItem(slot, date)));
}

interface StepMove {
  name: "moveEarlier" | "moveLater";
  toIndex: number;
}

/** The moves by one position that are open to the item at `index`. */
export function listStepMoves(item: PlanItem, index: number, itemCount: number): StepMove[] {
  const moves: StepMove[] = [
    { name: "moveEarlier", toIndex: index - 1 },
    { name: "moveLater", toIndex: index + 1 },
  ];
  return moves.filter(({ toIndex }) => isFlexible(item) && toIndex >= 0 && toIndex < itemCount);
}
