import { useTranslation } from "react-i18next";
import { getOpeningStatus, type OpeningSchedule } from "@/domain/openingHours";
import { getOpeningLabels, type OpeningLabels } from "@/domain/openingLabels";
import { useFormatters } from "./useFormatters";
import { useNow } from "./useNow";

/** The venue's opening status in words, updated every minute. */
export function useOpeningLabels(schedule: OpeningSchedule | undefined): OpeningLabels | undefined {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  return schedule && getOpeningLabels(getOpeningStatus(schedule, now), now, t, formatters);
}
