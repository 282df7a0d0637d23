import { isDeepStrictEqual } from "node:util";
import { MAX_CHECK_IN_DAYS_AHEAD } from "../bookings/booking-limits.js";
import { toInstantRange } from "../common/date-range.js";
import { addDaysToDate, toIstanbulDate } from "../common/istanbul-time.js";
import { ProblemException } from "../common/problem.js";
import type { PlanItemRow } from "../database/schema/plans.js";
import type { PlanItem, SavePlanRequest } from "./plan.schemas.js";

/** Yesterday, because its plan may continue after midnight. */
export function getFirstPlanDate(now: Date): string {
  return addDaysToDate(toIstanbulDate(now), -1);
}

export function assertValidPlanDates({ date, items }: SavePlanRequest, now: Date): void {
  const firstDate = getFirstPlanDate(now);
  const lastDate = addDaysToDate(toIstanbulDate(now), MAX_CHECK_IN_DAYS_AHEAD);
  if (date < firstDate || date > lastDate) {
    throw new ProblemException(
      "invalid_request",
      `date must be between ${firstDate} and ${lastDate}, received ${date}`,
    );
  }

  const { start, end } = toInstantRange({ startDate: date, endDate: addDaysToDate(date, 1) });
  const outOfRangeItem = items.find(
    item => !item.bookingId && (new Date(item.startTime) < start || new Date(item.endTime) > end),
  );
  if (outOfRangeItem) {
    throw new ProblemException(
      "invalid_request",
      `startTime and endTime of item ${outOfRangeItem.id} must be on ${date} or the next day`,
    );
  }
}

/** Intervals are half-open. A cancelled item takes no time. */
export function assertNoOverlap(items: PlanItem[]): void {
  const sortedItems = items
    .filter(item => !item.cancelled)
    .toSorted((first, second) => Date.parse(first.startTime) - Date.parse(second.startTime));

  for (const [index, item] of sortedItems.entries()) {
    const nextItem = sortedItems[index + 1];
    if (nextItem && nextItem.startTime < item.endTime) {
      throw new ProblemException("plan_overlap", `Items ${item.id} and ${nextItem.id} overlap`);
    }
  }
}

export function hasSameItems(firstRows: PlanItemRow[], secondRows: PlanItemRow[]): boolean {
  return isDeepStrictEqual(new Set(firstRows), new Set(secondRows));
}
