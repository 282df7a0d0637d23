import type { PlanItem } from "@meltem/api-client";
import type { ParseKeys } from "i18next";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { TimelineStop } from "@/domain/plan/timeline";
import type { IsoDate } from "@/domain/time";
import { useFormatters, usePlanFormatters } from "@/hooks/formatters";
import { Notice } from "@/ui/components/Notice";

type StopProblemNoticeProps = { date: IsoDate; stop: TimelineStop; onRemove(): void };

function getCancellationKey({ bookingStatus }: PlanItem): ParseKeys {
  if (bookingStatus === null) return "plan.stop.sessionCancelled";
  return bookingStatus === "declined" ? "plan.stop.bookingDeclined" : "plan.stop.bookingCancelled";
}

/** The strip at the bottom of a stop's card. An overlap is explained beside the save button. */
export function StopProblemNotice({
  date,
  stop: { item, venue, problem },
  onRemove,
}: StopProblemNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatClosedWarning } = usePlanFormatters();
  const action = { label: t("plan.stop.remove"), onPress: onRemove };

  if (problem === "cancelled") {
    const message = t(getCancellationKey(item));
    return <Notice tone="danger" message={message} action={action} style={styles.notice} />;
  }
  if (problem === "moved") {
    const message = t("plan.stop.movedTo", { date: formatDateTime(item.startTime) });
    return <Notice tone="warning" message={message} action={action} style={styles.notice} />;
  }
  if (problem === "unlisted") {
    const message = t("plan.stop.unlisted");
    return <Notice tone="warning" message={message} action={action} style={styles.notice} />;
  }
  if (problem === "closed" && venue) {
    const message = formatClosedWarning(venue, date);
    return <Notice tone="warning" icon={Clock} message={message} style={styles.notice} />;
  }
  return null;
}

const styles = StyleSheet.create({
  notice: { borderRadius: 0 },
});
