import type { Booking } from "@meltem/api-client";
import type { TFunction } from "i18next";
import { getIstanbulTime } from "../time";

/** A booking as it appears outside the app, in a reminder or a calendar. */
interface BookingSummary {
  title: string;
  /** When to arrive: "Table at 19:30", "Check-in from 15:00". */
  arrival: string;
  url: string;
}

export function getBookingSummary(booking: Booking, t: TFunction): BookingSummary {
  const time = getIstanbulTime(booking.startAt);
  const arrival = booking.boardingAt
    ? t("notifications.boarding", { time, boardingTime: getIstanbulTime(booking.boardingAt) })
    : t(`notifications.arrival.${booking.kind}`, { time });

  return {
    // A stay's own title is its room type.
    title: booking.kind === "room" ? booking.venueName : booking.title,
    arrival,
    url: `meltem://bookings/${booking.id}`,
  };
}
