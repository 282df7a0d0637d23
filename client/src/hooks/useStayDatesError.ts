import { useTranslation } from "react-i18next";
import { type StayDates, validateStayDates } from "@/domain/stay/stayRules";
import { getIstanbulDate } from "@/domain/time";
import { useDestinationQuery } from "./catalogue";
import { useNow } from "./useNow";

/** Why `dates` cannot be booked, in the visitor's words. Undefined until the limits have loaded. */
export function useStayDatesError(dates: StayDates | undefined): string | undefined {
  const { t } = useTranslation();
  const today = getIstanbulDate(useNow());
  const limits = useDestinationQuery().data?.limits;
  if (!dates || !limits) return undefined;

  const error = validateStayDates(dates, today, limits);
  return error && t(`stay.dates.errors.${error}`, limits);
}
