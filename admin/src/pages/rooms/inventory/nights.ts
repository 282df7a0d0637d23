import type { DateRange } from "@/domain/dates";
import type { Occupancy } from "@/domain/occupancy";
import { addDays } from "@/domain/time";

/** How far ahead a visitor may check in. */
const BOOKABLE_DAYS_AHEAD = 365;

export const NIGHT_STATUSES = ["available", "lastRoom", "soldOut", "closed"] as const;

export function getNightStatus({
  capacity,
  bookedCount,
}: Occupancy): (typeof NIGHT_STATUSES)[number] {
  if (capacity === 0) return "closed";
  if (bookedCount >= capacity) return "soldOut";
  return bookedCount > 0 && capacity - bookedCount === 1 ? "lastRoom" : "available";
}

export function getBookableRange(today: string): DateRange {
  return { startDate: today, endDate: addDays(today, BOOKABLE_DAYS_AHEAD) };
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
