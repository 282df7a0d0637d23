import { useTranslation } from "react-i18next";
import { getOpeningStatus, type OpeningSchedule } from "@/domain/venues/openingHours";
import { getOpeningLabels, type OpeningLabels } from "@/domain/venues/openingLabels";
import { useFormatters } from "./formatters";
import { useNow } from "./useNow";

/** The venue's opening status in words, updated every minute. */
export function useOpeningLabels(schedule: OpeningSchedule | undefined): OpeningLabels | undefined {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useNow();
  return schedule && getOpeningLabels(getOpeningStatus(schedule, now), now, t, formatters);
}
