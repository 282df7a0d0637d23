import type { LocalizedText } from "../database/schema/columns.js";
import type { VisitorMessage } from "../notifications/notifier.js";
import { formatContactNote } from "../notifications/text-formats.js";
import type { EnquiryRecord } from "./enquiries.repository.js";

const TITLE: LocalizedText = { en: "Your enquiry has an answer", tr: "Bilgi talebiniz yanıtlandı" };

const MAIL_TEXTS = {
  en: { residence: "Residence", message: "You asked", button: "View your enquiries" },
  tr: { residence: "Konut", message: "Mesajınız", button: "Taleplerimi görüntüle" },
};

export function createAnswerMessage(
  { enquiry, venue, visitorLocale: locale }: EnquiryRecord,
  answer: string,
  now: Date,
): VisitorMessage {
  const texts = MAIL_TEXTS[locale];
  return {
    userId: enquiry.userId,
    type: "enquiryAnswered",
    title: TITLE,
    // The answer itself stays off the lock screen and away from the push webhook.
    body: venue.name,
    target: { kind: "enquiry", enquiryId: enquiry.id },
    inInbox: true,
    isPushed: true,
    createdAt: now,
    buttonLabel: texts.button,
    mail: {
      to: enquiry.email,
      replyTo: venue.email,
      locale,
      subject: `${TITLE[locale]}: ${venue.name[locale]}`,
      heading: TITLE[locale],
      paragraphs: [answer],
      facts: [{ label: texts.residence, value: venue.name[locale] }],
      footnotes: [formatContactNote(venue.phone, locale), `${texts.message}:\n${enquiry.message}`],
    },
  };
}
