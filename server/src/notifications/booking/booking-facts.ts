import { subMinutes } from "date-fns/subMinutes";
import { ACTIVE_STATUSES } from "../../bookings/rules/booking-status.js";
import { toIstanbulDate, toIstanbulTime } from "../../common/istanbul-time.js";
import type { BookingRow } from "../../database/schema/bookings.js";
import type { Locale } from "../../database/schema/columns.js";
import type { MailFact } from "../../mail/mail-content.js";
import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatMoney,
  formatParty,
} from "../text-formats.js";
import type { BookingChange } from "./booking-change.repository.js";

const FACT_TEXTS = {
  en: {
    reason: "Reason",
    status: "Status",
    pending: "Waiting for the hotel to confirm",
    room: "Room",
    table: "Table",
    event: "Event",
    package: "Package",
    boat: "Boat",
    where: "Where",
    when: "When",
    checkIn: "Check-in",
    checkOut: "Check-out",
    boarding: "Boarding",
    guests: "Guests",
    price: "Price",
    paidAtHotel: "paid at the hotel",
    requestedChange: "Requested change",
    night: "night",
  },
  tr: {
    reason: "Gerekçe",
    status: "Durum",
    pending: "Otelin onayı bekleniyor",
    room: "Oda",
    table: "Masa",
    event: "Etkinlik",
    package: "Paket",
    boat: "Tekne",
    where: "Yer",
    when: "Tarih",
    checkIn: "Giriş",
    checkOut: "Çıkış",
    boarding: "Biniş",
    guests: "Kişi sayısı",
    price: "Ücret",
    paidAtHotel: "otelde ödenir",
    requestedChange: "İstenen değişiklik",
    night: "gecesi",
  },
};

export function listBookingFacts(change: BookingChange, locale: Locale): MailFact[] {
  const { entry, booking, venue, roomType, event } = change;
  const texts = FACT_TEXTS[locale];
  const isRoom = booking.kind === "room";
  const isActive = ACTIVE_STATUSES.includes(entry.status);
  const optionalFacts = [
    { label: texts.reason, value: entry.reason },
    { label: texts.status, value: entry.status === "pending" && texts.pending },
    { label: texts.requestedChange, value: isActive && formatChangeRequest(change, locale) },
    { label: texts[booking.kind], value: (roomType?.name ?? event?.title)?.[locale] },
    { label: texts.where, value: `${venue.name[locale]}, ${venue.locationName[locale]}` },
    { label: isRoom ? texts.checkIn : texts.when, value: formatStart(booking, locale) },
    { label: texts.checkOut, value: isRoom && formatDateTime(booking.endAt, locale) },
    { label: texts.boarding, value: isActive && formatBoardingTime(change) },
    { label: texts.guests, value: formatParty(booking, locale) },
    { label: texts.price, value: isActive && formatPrice(change, locale) },
  ];
  return optionalFacts.flatMap(({ label, value }) => (value ? [{ label, value }] : []));
}

export function formatBookingPeriod(booking: BookingRow, locale: Locale): string {
  return booking.kind === "room"
    ? formatDateRange(booking.startAt, booking.endAt, locale)
    : formatStart(booking, locale);
}

/** A start after midnight also names the evening that it belongs to. */
function formatStart({ startAt, serviceDate }: BookingRow, locale: Locale): string {
  const start = formatDateTime(startAt, locale);
  if (toIstanbulDate(startAt) === serviceDate) {
    return start;
  }
  const weekday = formatDate(new Date(serviceDate), locale, "EEEE");
  return `${start} (${weekday} ${FACT_TEXTS[locale].night})`;
}

function formatBoardingTime({ booking, event }: BookingChange): string | undefined {
  return event?.boat
    ? toIstanbulTime(subMinutes(booking.startAt, event.boat.boardingMinutes))
    : undefined;
}

function formatPrice({ booking, event }: BookingChange, locale: Locale): string | undefined {
  return booking.totalPrice === null
    ? event?.priceNote[locale]
    : `${formatMoney(booking.totalPrice, locale)}, ${FACT_TEXTS[locale].paidAtHotel}`;
}

function formatChangeRequest(change: BookingChange, locale: Locale): string | undefined {
  const { changeRequest, requestedRoomType } = change;
  if (!changeRequest || !requestedRoomType) {
    return undefined;
  }
  return [
    requestedRoomType.name[locale],
    formatDateRange(changeRequest.startAt, changeRequest.endAt, locale),
    formatParty(changeRequest, locale),
    formatMoney(changeRequest.totalPrice, locale),
  ].join("\n");
}
