import type { Locale, LocalizedText } from "../database/schema/columns.js";
import type { Meal } from "../database/schema/tables.js";
import type { NotificationTarget } from "../notifications/notifications.schemas.js";
import type { VisitorMessage } from "../notifications/notifier.js";
import {
  createLocalizedText,
  formatDate,
  formatDateTime,
  formatParty,
} from "../notifications/text-formats.js";
import { toWaitlistEntry } from "./waitlist.mapper.js";
import type { WaitlistRecord } from "./waitlist.repository.js";
import type { WaitlistEntry } from "./waitlist.schemas.js";

const TITLES: Record<WaitlistEntry["kind"], LocalizedText> = {
  session: { en: "Places have opened up", tr: "Yer açıldı" },
  table: { en: "A table has opened up", tr: "Masa boşaldı" },
};

const MEAL_NAMES: Record<Meal, LocalizedText> = {
  breakfast: { en: "breakfast", tr: "kahvaltı" },
  brunch: { en: "brunch", tr: "brunch" },
  lunch: { en: "lunch", tr: "öğle yemeği" },
  dinner: { en: "dinner", tr: "akşam yemeği" },
};

const MAIL_TEXTS = {
  en: {
    paragraph:
      "There is now room for your party. Nothing is held for you, so book soon if you’d still like to come.",
    session: "What",
    table: "Restaurant",
    when: "When",
    guests: "Guests",
    button: "Book now",
    footnote:
      "We send this alert once. If it’s full again, tap “Notify me” in the app for another.",
  },
  tr: {
    paragraph:
      "İstediğiniz kişi sayısı için artık yer var. Adınıza yer ayrılmadı; gelmek istiyorsanız rezervasyonunuzu gecikmeden yapın.",
    session: "Etkinlik",
    table: "Restoran",
    when: "Tarih",
    guests: "Kişi sayısı",
    button: "Rezervasyon yap",
    footnote:
      "Bu bildirimi bir kez gönderiyoruz. Yerler yeniden dolarsa uygulamada “Bana haber ver” düğmesine tekrar dokunabilirsiniz.",
  },
};

export function createWaitlistMessage(record: WaitlistRecord, now: Date): VisitorMessage {
  const { id: userId, email, locale } = record.user;
  const entry = toWaitlistEntry(record, locale);
  const title = TITLES[entry.kind];
  const texts = MAIL_TEXTS[locale];
  return {
    userId,
    type: "waitlistAvailable",
    title,
    body: createLocalizedText(
      bodyLocale =>
        `${toWaitlistEntry(record, bodyLocale).title} · ${formatEntryTime(entry, bodyLocale)}`,
    ),
    target: toTarget(entry),
    inInbox: true,
    isPushed: true,
    createdAt: now,
    buttonLabel: texts.button,
    mail: {
      to: email,
      locale,
      subject: `${title[locale]}: ${entry.title}`,
      heading: title[locale],
      paragraphs: [texts.paragraph],
      facts: [
        { label: texts[entry.kind], value: entry.title },
        { label: texts.when, value: formatEntryTime(entry, locale) },
        {
          label: texts.guests,
          value: formatParty({ guests: record.entry.guests, children: 0 }, locale),
        },
      ],
      footnotes: [texts.footnote],
    },
  };
}

function formatEntryTime(entry: WaitlistEntry, locale: Locale): string {
  return entry.kind === "session"
    ? formatDateTime(new Date(entry.startsAt), locale)
    : `${formatDate(new Date(entry.date), locale)}, ${MEAL_NAMES[entry.meal][locale]}`;
}

function toTarget(entry: WaitlistEntry): NotificationTarget {
  if (entry.kind === "session") {
    const { kind, eventId, sessionId, quantity } = entry;
    return { kind, eventId, sessionId, quantity };
  }
  const { kind, venueId, date, meal, partySize } = entry;
  return { kind, venueId, date, meal, partySize };
}
