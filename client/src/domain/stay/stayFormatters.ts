import type { PricedNight, RoomType } from "@meltem/api-client";
import type { TFunction } from "i18next";
import type { Formatters } from "../formatters";
import { joinFacts } from "../joinFacts";
import { countNights } from "../time";
import type { StayDates, StayParty } from "./stayRules";

export interface StayFormatters {
  /** "18–20 June · 2 nights" */
  formatStayDates(dates: StayDates): string;
  /** "2 adults", or "3 guests" if some are children */
  formatPartySize(party: StayParty): string;
  /** "58 m² · Up to 3 guests · Sea view" */
  formatRoomFacts(roomType: RoomType): string;
  /** "₺6,000", or "₺6,000–₺7,500" if the rates of `nights` differ */
  formatRateRange(nights: PricedNight[]): string;
}

export function createStayFormatters(
  { formatDateRange, formatPrice }: Formatters,
  t: TFunction,
): StayFormatters {
  return {
    formatStayDates({ checkIn, checkOut }) {
      const count = countNights(checkIn, checkOut);
      const range = formatDateRange(checkIn, checkOut);
      return count > 0 ? joinFacts(range, t("common.nightCount", { count })) : range;
    },

    formatPartySize({ adults, children }) {
      if (children === 0) return t("common.adultCount", { count: adults });
      return t("common.guestCount", { count: adults + children });
    },

    formatRoomFacts({ sizeM2, maxGuests, view }) {
      const guests = t("stay.room.maxGuests", { count: maxGuests });
      return joinFacts(t("common.area", { size: sizeM2 }), guests, view);
    },

    formatRateRange(nights) {
      const rates = nights.map(night => Number(night.rate));
      const lowest = formatPrice(Math.min(...rates));
      const highest = formatPrice(Math.max(...rates));
      return lowest === highest ? lowest : `${lowest}–${highest}`;
    },
  };
}
