import { ACTIVE_STATUSES, getModifiableUntil } from "../../bookings/rules/booking-status.js";
import type { VisitorMessage } from "../notifier.js";
import { createLocalizedText, formatContactNote, formatDateTime } from "../text-formats.js";
import { createBookingCalendar } from "./booking-calendar.js";
import type { BookingChange } from "./booking-change.repository.js";
import { formatBookingPeriod, listBookingFacts } from "./booking-facts.js";
import { selectBookingTemplate } from "./select-booking-template.js";

const MAIL_TEXTS = {
  en: {
    code: "Booking code",
    button: "View booking",
    formatDeadline: (deadline: string) => `You can change or cancel in the app until ${deadline}.`,
    deadlinePassed: "To change or cancel this booking, please call the venue.",
  },
  tr: {
    code: "Rezervasyon kodu",
    button: "Rezervasyonu görüntüle",
    formatDeadline: (deadline: string) =>
      `Uygulamadan değişiklik ya da iptal için son tarih: ${deadline}.`,
    deadlinePassed: "Değişiklik ya da iptal için lütfen mekânı arayın.",
  },
};

/** Null for a change that the visitor is not told of. */
export function createBookingMessage(change: BookingChange): VisitorMessage | null {
  const template = selectBookingTemplate(change);
  if (!template) {
    return null;
  }
  const { entry, booking, user, venue, event } = change;
  const { locale } = user;
  const texts = MAIL_TEXTS[locale];
  const name = event?.title ?? venue.name;
  const isActive = ACTIVE_STATUSES.includes(entry.status);
  const isByVisitor = entry.actor === "visitor";
  const codeNote = `${texts.code}: ${booking.code}`;
  const contactNote = formatContactNote(venue.phone, locale);

  return {
    userId: user.id,
    historyEntryId: entry.id,
    type: template.type,
    title: template.title,
    body: createLocalizedText(
      bodyLocale => `${name[bodyLocale]} · ${formatBookingPeriod(booking, bodyLocale)}`,
    ),
    target: { kind: "booking", bookingId: booking.id },
    // The app has already shown visitors the result of their own action.
    inInbox: !isByVisitor || template.type === "bookingConfirmed",
    isPushed: !isByVisitor,
    createdAt: entry.createdAt,
    buttonLabel: texts.button,
    mail: {
      to: user.email,
      replyTo: venue.email,
      locale,
      subject: `${template.title[locale]}: ${name[locale]}`,
      heading: template.title[locale],
      tone: template.tone,
      paragraphs: [template.paragraph[locale]],
      code: isActive ? { label: texts.code, value: booking.code } : undefined,
      facts: listBookingFacts(change, locale),
      footnotes: [isActive ? formatDeadlineNote(change) : codeNote, contactNote],
      calendar: createBookingCalendar(change, { summary: name[locale], description: codeNote }),
    },
  };
}

function formatDeadlineNote({ entry, booking, user }: BookingChange): string {
  const texts = MAIL_TEXTS[user.locale];
  const deadline = getModifiableUntil(booking);
  return entry.createdAt > deadline
    ? texts.deadlinePassed
    : texts.formatDeadline(formatDateTime(deadline, user.locale));
}
