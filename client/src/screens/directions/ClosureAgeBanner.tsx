import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { getMinutesBetween, MINUTES_PER_DAY } from "@/domain/time";
import { useFormatters } from "@/hooks/formatters";
import { useMapGraphQuery } from "@/hooks/map";
import { useNow } from "@/hooks/useNow";

/** Keeps the closures current while its screen is focused, and gives their age when offline. */
export function ClosureAgeBanner(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const query = useMapGraphQuery({ isPolling: useIsFocused() });
  const minuteCount = Math.max(
    1,
    Math.floor(getMinutesBetween(new Date(query.dataUpdatedAt), useNow())),
  );
  const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
  const age =
    dayCount > 0 ? t("directions.dayCount", { count: dayCount }) : formatDuration(minuteCount);

  return <StaleDataBanner query={query} offlineMessage={t("directions.offline", { age })} />;
}
