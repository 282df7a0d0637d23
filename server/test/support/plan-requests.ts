import { randomUUID } from "node:crypto";
import { toInstant } from "../../src/common/istanbul-time.js";

const PLAN_DATE = "2027-06-12";

/** The times are `HH:MM` on 12 June. */
export function buildPlanItem(startTime: string, endTime: string, fields: object) {
  return {
    id: randomUUID(),
    startTime: toInstant(PLAN_DATE, startTime).toISOString(),
    endTime: toInstant(PLAN_DATE, endTime).toISOString(),
    ...fields,
  };
}

export function buildPlanDay(items: object[], version = 0) {
  return { date: PLAN_DATE, version, items: items.map((item, order) => ({ ...item, order })) };
}
