import type { DateRange } from "@/domain/dates";
import type { Occupancy } from "@/domain/occupancy";
import { addDays } from "@/domain/time";

/** 18 months. Visitors can book a year ahead, so the next extension is due in about five. */
const PROPOSED_ALLOTMENT_DAYS = 548;

export const NIGHT_STATUSES = ["available", "lastRoom", "soldOut", "closed"] as const;

export function getNightStatus({
  capacity,
  bookedCount,
}: Occupancy): (typeof NIGHT_STATUSES)[number] {
  if (capacity === 0) return "closed";
  if (bookedCount >= capacity) return "soldOut";
  return bookedCount > 0 && capacity - bookedCount === 1 ? "lastRoom" : "available";
}

/** `lastDate` is the last night that has an allotment already, if any. */
export function getProposedRange(lastDate: string | null, today: string): DateRange {
  return {
    startDate: lastDate ? addDays(lastDate, 1) : today,
    endDate: addDays(today, PROPOSED_ALLOTMENT_DAYS - 1),
  };
}

export function toOrderedRange(firstDate: string, secondDate: string): DateRange {
  return firstDate <= secondDate
    ? { startDate: firstDate, endDate: secondDate }
    : { startDate: secondDate, endDate: firstDate };
}

/** "4 – 6", or "4" when all `values` are equal. `values` must not be empty. */
export function formatValueRange(values: number[], formatValue: (value: number) => string): string {
  const bounds = new Set([Math.min(...values), Math.max(...values)]);
  return [...bounds].map(value => formatValue(value)).join(" – ");
}
