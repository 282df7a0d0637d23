import { useTranslation } from "react-i18next";
import { type BookingFormatters, createBookingFormatters } from "@/domain/bookingFormatters";
import { useFormatters } from "./useFormatters";

export function useBookingFormatters(): BookingFormatters {
  const { t } = useTranslation();
  return createBookingFormatters(useFormatters(), t);
}
