import { getIstanbulTime } from "../time";

type DayPeriod = "morning" | "afternoon" | "evening";

/** The evening lasts until 05:00, since "Good night" is a farewell. */
export function getDayPeriod(now: Date): DayPeriod {
  const time = getIstanbulTime(now);
  if (time < "05:00" || time >= "18:00") return "evening";
  return time < "12:00" ? "morning" : "afternoon";
}
