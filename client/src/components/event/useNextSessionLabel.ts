import { useTranslation } from "react-i18next";
import type { ScheduledSession } from "@/domain/events/sessions";
import { useFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";

/** "Tonight · 21:00", or "No upcoming dates". */
export function useNextSessionLabel([nextSession]: ScheduledSession[]): string {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const now = useNow();

  return nextSession ? formatRelativeDateTime(nextSession.startsAt, now) : t("events.noSessions");
}
