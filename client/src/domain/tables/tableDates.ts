import type { BookingLimits } from "@meltem/api-client";
import { addMinutes } from "date-fns/addMinutes";
import { addDays, getIstanbulDate, type IsoDate, MINUTES_PER_HOUR } from "../time";

/** How long after midnight the previous evening's dinner may still have a slot to book. */
const LATE_SERVICE_MINUTES = 2 * MINUTES_PER_HOUR;

export interface TableDateRange {
  minDate: IsoDate;
  maxDate: IsoDate;
}

export function getTableDateRange(now: Date, limits: BookingLimits): TableDateRange {
  return {
    minDate: getIstanbulDate(addMinutes(now, -LATE_SERVICE_MINUTES)),
    maxDate: addDays(getIstanbulDate(now), limits.tableSlotDaysAhead),
  };
}
