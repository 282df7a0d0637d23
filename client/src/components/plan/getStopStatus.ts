import type { TFunction } from "i18next";
import type { TimelineStop } from "@/domain/plan/timeline";
import type { Tone } from "@/ui/tokens";

export interface StopStatus {
  label: string;
  tone: Tone;
}

/** Undefined for a venue visit, which needs no booking. */
export function getStopStatus(
  { item, problem }: TimelineStop,
  t: TFunction,
): StopStatus | undefined {
  const status = item.bookingStatus;
  if (item.cancelled)
    return { label: t(`bookings.statuses.${status ?? "cancelled"}`), tone: "danger" };
  if (problem === "moved") return { label: t("plan.stop.moved"), tone: "warning" };
  if (item.eventSessionId) return { label: t("plan.stop.notBooked"), tone: "neutral" };
  if (status === null) return undefined;
  if (status === "confirmed") return { label: t("plan.stop.booked"), tone: "success" };
  return {
    label: t(`bookings.statuses.${status}`),
    tone: status === "pending" ? "warning" : "neutral",
  };
}
