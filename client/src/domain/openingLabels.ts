import type { TFunction } from "i18next";
import type { Formatters } from "./formatters";
import type { OpeningStatus } from "./openingHours";
import { addDays, getIstanbulDate, getIstanbulTime } from "./time";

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
