import { z } from "zod";
import { PLAN_DAY_MINUTES } from "../plan/dates";
import { TIME_STEP_MINUTES } from "../plan/minuteRange";
import { addDays, getIstanbulDate, getIstanbulTime, getMinuteOfDay } from "../time";
import type { SuggestionCriteria } from "./types";

/** The criteria that a link may carry. The ages and the step-free preference stay on the phone. */
export type VisitChoices = Omit<SuggestionCriteria, "childAges" | "stepFree">;

/** From this time on, tomorrow is the default date. */
const LATE_START_TIME = "12:00";

const minuteSchema = z.coerce.number().multipleOf(TIME_STEP_MINUTES).min(0).max(PLAN_DAY_MINUTES);

const visitChoicesSchema = z.object({
  date: z.iso.date().optional().catch(undefined),
  startMinute: minuteSchema.catch(getMinuteOfDay("10:00")),
  endMinute: minuteSchema.catch(getMinuteOfDay("18:00")),
  adultCount: z.coerce.number().int().positive().catch(2),
});

/** Whatever is missing, invalid or in the past in `params` gets its default. */
export function parseVisitChoices(params: object | undefined, now: Date): VisitChoices {
  const { date, ...choices } = visitChoicesSchema.parse(params ?? {});
  const today = getIstanbulDate(now);
  if (date && date >= today) return { ...choices, date };
  return { ...choices, date: getIstanbulTime(now) < LATE_START_TIME ? today : addDays(today, 1) };
}
