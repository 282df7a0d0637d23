import { useTranslation } from "react-i18next";
import { getIstanbulDate } from "@/domain/time";
import { useFormatters } from "@/hooks/useFormatters";
import { type BookingFormatters, createBookingFormatters } from "./bookingFormatters";

export function useBookingFormatters(): BookingFormatters {
  const { t } = useTranslation();
  return createBookingFormatters(t, useFormatters(), getIstanbulDate(new Date()));
}
