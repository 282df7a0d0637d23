import type { Booking, BookingKind } from "@meltem/api-client";
import type { TFunction } from "i18next";
import type { Formatters } from "../formatters";
import { getIstanbulDate, getIstanbulTime, type Instant, type IsoDate } from "../time";

/** A booking's kind as visitors see it: an event for children is a workshop. */
export type BookingCategory = BookingKind | "workshop";

export function getBookingCategory({ kind, eventCategory }: Booking): BookingCategory {
  return kind === "event" && eventCategory === "kids" ? "workshop" : kind;
}

export interface BookingFormatters {
  /** "Change or cancel until 17:30 on Saturday 12 June." */
  formatDeadline(deadline: Instant, now: Date): string;
  /** "Saturday night into Sunday", only for a start after the midnight that ends `serviceDate`. */
  formatOvernight(serviceDate: IsoDate, startAt: Instant): string | undefined;
  /** "Sat–Sun", the short form of `formatOvernight`. */
  formatShortOvernight(serviceDate: IsoDate, startAt: Instant): string | undefined;
  /** "4 guests", "2 children" or "2 adults, 1 child" */
  formatParty(party: Pick<Booking, "guests" | "children">): string;
  /** "18–20 June" for a stay, otherwise "Sat 12 June, 19:30" */
  formatSchedule(booking: Booking): string;
}

export function createBookingFormatters(formatters: Formatters, t: TFunction): BookingFormatters {
  return {
    formatDeadline(deadline, now) {
      const date = getIstanbulDate(deadline);
      const time = getIstanbulTime(deadline);
      if (date === getIstanbulDate(now)) return t("bookings.deadline.today", { time });
      return t("bookings.deadline.onDate", { time, date: formatters.formatLongDate(date) });
    },

    formatOvernight(serviceDate, startAt) {
      const startDate = getIstanbulDate(startAt);
      if (startDate === serviceDate) return undefined;
      return t("bookings.overnight", {
        evening: formatters.formatWeekday(serviceDate),
        morning: formatters.formatWeekday(startDate),
      });
    },

    formatShortOvernight(serviceDate, startAt) {
      const startDate = getIstanbulDate(startAt);
      if (startDate === serviceDate) return undefined;
      return [serviceDate, startDate].map(formatters.formatShortWeekday).join("–");
    },

    formatParty({ guests, children }) {
      if (children === 0) return t("common.guestCount", { count: guests });
      const childCount = t("common.childCount", { count: children });
      if (children === guests) return childCount;
      return `${t("common.adultCount", { count: guests - children })}, ${childCount}`;
    },

    formatSchedule({ checkIn, checkOut, startAt }) {
      if (checkIn && checkOut) return formatters.formatDateRange(checkIn, checkOut);
      return formatters.formatDateTime(startAt);
    },
  };
}
