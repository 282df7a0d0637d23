import { getFirstPlanDate } from "@/domain/plan/dates";
import { addDays, getIstanbulDate, type IsoDate } from "@/domain/time";
import { useDestinationQuery } from "./catalogue";
import { useNow } from "./useNow";

/** Fills a week strip until the limits have loaded. */
const PLACEHOLDER_DAYS_AHEAD = 6;

/** A plan reaches as far ahead as the furthest booking, which is a hotel stay. */
export function usePlanDateRange(): { minDate: IsoDate; maxDate: IsoDate } {
  const now = useNow();
  const limits = useDestinationQuery().data?.limits;
  const daysAhead = limits?.maxCheckInDaysAhead ?? PLACEHOLDER_DAYS_AHEAD;
  return { minDate: getFirstPlanDate(now), maxDate: addDays(getIstanbulDate(now), daysAhead) };
}
