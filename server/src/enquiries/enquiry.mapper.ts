import type { Locale } from "../database/schema/columns.js";
import type { EnquiryRecord } from "./enquiries.repository.js";
import type { Enquiry, StaffEnquiry } from "./enquiries.schemas.js";

export function toEnquiry({ enquiry, venue }: EnquiryRecord, locale: Locale): Enquiry {
  return {
    id: enquiry.id,
    venueId: enquiry.venueId,
    venueName: venue.name[locale],
    name: enquiry.name,
    phone: enquiry.phone,
    email: enquiry.email,
    message: enquiry.message,
    status: enquiry.status,
    answer: enquiry.answer,
    answeredAt: enquiry.answeredAt?.toISOString() ?? null,
    createdAt: enquiry.createdAt.toISOString(),
  };
}

export function toStaffEnquiry(record: EnquiryRecord, locale: Locale): StaffEnquiry {
  const { visitorLocale, answeredByName } = record;
  return { ...toEnquiry(record, locale), visitorLocale, answeredByName };
}
