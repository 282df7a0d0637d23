import { stringify } from "csv-stringify/sync";
import { formatIncompletePhoneNumber } from "libphonenumber-js";
import { toIstanbulTime } from "../../common/istanbul-time.js";
import type { BookingKind, BookingStatus } from "../../database/schema/bookings.js";
import type { Locale, LocalizedText } from "../../database/schema/columns.js";
import type { StaffBooking } from "./staff-bookings.schemas.js";

const HEADERS = {
  code: { en: "Code", tr: "Kod" },
  status: { en: "Status", tr: "Durum" },
  kind: { en: "Type", tr: "Tür" },
  venueName: { en: "Venue", tr: "Mekân" },
  title: { en: "Booking", tr: "Rezervasyon" },
  date: { en: "Date", tr: "Tarih" },
  time: { en: "Time", tr: "Saat" },
  checkOut: { en: "Check-out", tr: "Çıkış tarihi" },
  guests: { en: "Guests", tr: "Kişi" },
  children: { en: "Children", tr: "Çocuk" },
  guestName: { en: "Name", tr: "Ad soyad" },
  guestPhone: { en: "Phone", tr: "Telefon" },
  guestEmail: { en: "Email", tr: "E-posta" },
  note: { en: "Note", tr: "Not" },
  totalPrice: { en: "Total (TRY)", tr: "Toplam (TL)" },
  checkedInTime: { en: "Checked in", tr: "Giriş saati" },
};

const STATUS_LABELS: Record<BookingStatus, LocalizedText> = {
  pending: { en: "Pending", tr: "Onay bekliyor" },
  confirmed: { en: "Confirmed", tr: "Onaylandı" },
  declined: { en: "Declined", tr: "Reddedildi" },
  cancelled: { en: "Cancelled", tr: "İptal edildi" },
  completed: { en: "Completed", tr: "Tamamlandı" },
  no_show: { en: "No-show", tr: "Gelmedi" },
};

const KIND_LABELS: Record<BookingKind, LocalizedText> = {
  room: { en: "Room", tr: "Oda" },
  table: { en: "Table", tr: "Masa" },
  event: { en: "Event", tr: "Etkinlik" },
  package: { en: "Package", tr: "Paket" },
  boat: { en: "Boat", tr: "Tekne" },
};

type CsvRecord = Record<keyof typeof HEADERS, string | number | null>;

/** For Excel with Turkish regional settings. `locale` chooses only the language of the labels. */
export function formatBookingsCsv(bookings: StaffBooking[], locale: Locale): string {
  const records = bookings.map(booking => toCsvRecord(booking, locale));
  return stringify(records, {
    bom: true,
    delimiter: ";",
    record_delimiter: "windows",
    // Quotes keep line breaks, and the commas that other settings split on, inside their cell.
    quoted_string: true,
    header: true,
    columns: Object.entries(HEADERS).map(([key, header]) => ({ key, header: header[locale] })),
  });
}

function toCsvRecord(booking: StaffBooking, locale: Locale): CsvRecord {
  return {
    code: booking.code,
    status: STATUS_LABELS[booking.status][locale],
    kind: KIND_LABELS[booking.kind][locale],
    venueName: formatText(booking.venueName),
    title: formatText(booking.title),
    date: formatDate(booking.serviceDate),
    time: toIstanbulTime(new Date(booking.startAt)),
    checkOut: booking.checkOut && formatDate(booking.checkOut),
    guests: booking.guests,
    children: booking.children,
    guestName: formatText(booking.guestName),
    guestPhone: booking.guestPhone && formatPhone(booking.guestPhone),
    guestEmail: formatText(booking.guestEmail),
    note: formatText(booking.note),
    totalPrice: booking.totalPrice?.replace(".", ",") ?? null,
    checkedInTime: booking.checkedInAt && toIstanbulTime(new Date(booking.checkedInAt)),
  };
}

/**
 * Excel may read a cell that does not start with a letter as a formula, a number or a date, even
 * in quotes. A leading apostrophe keeps it text.
 */
function formatText(text: string | null): string | null {
  return text && !/^\p{L}/u.test(text) ? `'${text}` : text;
}

/**
 * "(+90) 532 123 45 67". Excel reads a leading plus as a formula, and shows the apostrophe that
 * `formatText` would add.
 */
function formatPhone(phone: string): string {
  return formatIncompletePhoneNumber(phone).replace(/^\+\d+/, "($&)");
}

function formatDate(date: string): string {
  return date.split("-").toReversed().join(".");
}
