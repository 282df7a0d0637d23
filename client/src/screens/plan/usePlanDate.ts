import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { findDefaultDate } from "@/domain/plan/dates";
import type { IsoDate } from "@/domain/time";
import { useUpcomingBookingsQuery } from "@/hooks/bookings";
import { usePlanQuery } from "@/hooks/plan";
import { useNow } from "@/hooks/useNow";
import { usePlanDateRange } from "@/hooks/usePlanDateRange";
import { planEditsAtom } from "@/state/planEdits";

interface PlanDate {
  value: IsoDate;
  minDate: IsoDate;
  maxDate: IsoDate;
  /** The days that have a stop or a booking. */
  markedDates: IsoDate[];
  markedLabel: string;
}

/** The props of the date controls. Without a valid `requestedDate`, unsaved edits come first. */
export function usePlanDate(requestedDate: IsoDate | undefined): PlanDate {
  const { t } = useTranslation();
  const now = useNow();
  const { minDate, maxDate } = usePlanDateRange();
  const days = usePlanQuery().data ?? [];
  const bookings = useUpcomingBookingsQuery().data ?? [];
  const editedDates = Object.keys(useAtomValue(planEditsAtom));
  const preferredDate = [requestedDate, ...editedDates].find(
    date => date && minDate <= date && date <= maxDate,
  );

  return {
    value: preferredDate ?? findDefaultDate(days, now),
    minDate,
    maxDate,
    markedDates: [
      ...days.filter(day => day.items.length > 0).map(day => day.date),
      ...bookings.map(booking => booking.serviceDate),
    ],
    markedLabel: t("plan.hasPlans"),
  };
}
