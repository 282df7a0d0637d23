import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import {
  type BookingFormatters,
  createBookingFormatters,
} from "@/domain/bookings/bookingFormatters";
import { createFormatters, type Formatters } from "@/domain/formatters";
import { createPlanFormatters, type PlanFormatters } from "@/domain/plan/planFormatters";
import { createStayFormatters, type StayFormatters } from "@/domain/stay/stayFormatters";
import { useLocale } from "./useLocale";

export function useFormatters(): Formatters {
  const locale = useLocale();
  const { t } = useTranslation();
  return useMemo(() => createFormatters(locale, t), [locale, t]);
}

export function useBookingFormatters(): BookingFormatters {
  const { t } = useTranslation();
  return createBookingFormatters(useFormatters(), t);
}

export function useStayFormatters(): StayFormatters {
  const { t } = useTranslation();
  return createStayFormatters(useFormatters(), t);
}

export function usePlanFormatters(): PlanFormatters {
  const { t } = useTranslation();
  return createPlanFormatters(useFormatters(), t);
}
