import { useTranslation } from "react-i18next";
import { formatAge, formatAgeNumber } from "@/domain/events/eventLabels";
import { useDestinationQuery } from "@/hooks/catalogue";
import type { Option } from "@/ui/types";

export const AGE_COLUMN_COUNT = 6;

/** One tile for each age at which a guest counts as a child. */
export function useAgeOptions(): (Option<number> & { "aria-label": string })[] {
  const { t } = useTranslation();
  const limits = useDestinationQuery().data?.limits;
  if (!limits) return [];

  return Array.from({ length: limits.maxChildAgeYears + 1 }, (_, age) => ({
    value: age,
    label: formatAgeNumber(age),
    "aria-label": formatAge(age, t),
  }));
}
