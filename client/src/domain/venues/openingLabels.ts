import type { TFunction } from "i18next";
import type { Formatters } from "../formatters";
import { addDays, getIstanbulDate, getIstanbulTime, type IsoDate } from "../time";
import { listOpeningPeriods, type OpeningSchedule, type OpeningStatus } from "./openingHours";

export interface OpeningLabels {
  state: "open" | "closesSoon" | "closed";
  /** "Open now", "Closes soon", "Opens at 18:00" or "Closed" */
  label: string;
  /** Lower case, to follow other facts: "until 01:00" or "opens tomorrow at 10:00" */
  detail?: string;
}

/** Returns undefined for a venue that publishes no hours. */
export function getOpeningLabels(
  status: OpeningStatus,
  now: Date,
  t: TFunction,
  formatters: Formatters,
): OpeningLabels | undefined {
  if (status.state === "unknown") return undefined;

  if (status.state !== "closed") {
    const detail = status.closesAt
      ? t("venue.status.until", { time: getIstanbulTime(status.closesAt) })
      : t("venue.status.allDay");
    return { state: status.state, label: t(`venue.status.${status.state}`), detail };
  }

  const closedLabels = { state: status.state, label: t("venue.status.closed") };
  if (!status.opensAt) return closedLabels;

  const today = getIstanbulDate(now);
  const date = getIstanbulDate(status.opensAt);
  const time = getIstanbulTime(status.opensAt);
  if (date === today) {
    return {
      state: status.state,
      label: t("venue.status.opensAt", { time }),
      detail: t("venue.status.closedNow"),
    };
  }
  const detail =
    date === addDays(today, 1)
      ? t("venue.status.opensTomorrow", { time })
      : t("venue.status.opensOn", { date: formatters.formatDate(date), time });
  return { ...closedLabels, detail };
}

/** "12:00–15:00" or "Open 24 hours" for each period that starts on `date`; otherwise "Closed". */
export function listPeriodLabels(schedule: OpeningSchedule, date: IsoDate, t: TFunction): string[] {
  const periods = listOpeningPeriods(schedule, date);
  if (periods.length === 0) return [t("venue.status.closed")];
  return periods.map(({ opens, closes }) =>
    opens === "00:00" && closes === "00:00" ? t("venue.openAllDay") : `${opens}–${closes}`,
  );
}
