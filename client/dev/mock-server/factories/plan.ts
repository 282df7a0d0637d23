import { randomUUID } from "node:crypto";
import type { PlanDay, PlanItem, Venue } from "@meltem/api-client";
import { createVenueItem } from "@/domain/plan/items";
import { type ClockTime, createInstant } from "@/domain/time";
import { DEFAULT_ACCOUNT_ID } from "./account";

export interface StoredPlanDay extends PlanDay {
  userId: string;
}

/** A Saturday. */
export const DEFAULT_PLAN_DATE = "2027-06-12";

export function createVisit(
  venue: Venue,
  start: ClockTime,
  end: ClockTime,
  date = DEFAULT_PLAN_DATE,
): PlanItem {
  return createVenueItem(randomUUID(), venue, {
    startTime: createInstant(date, start).toISOString(),
    endTime: createInstant(date, end).toISOString(),
  });
}

export function createPlanDay(
  items: PlanItem[],
  overrides: Partial<StoredPlanDay> = {},
): StoredPlanDay {
  return { userId: DEFAULT_ACCOUNT_ID, date: DEFAULT_PLAN_DATE, version: 1, items, ...overrides };
}
