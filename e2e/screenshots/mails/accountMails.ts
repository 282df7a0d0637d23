import * as api from "@meltem/api-client";
import type { TestServer } from "../../support/server";
import { addIdempotencyKey } from "../../support/sessions";
import type { BookingRequests } from "../demo/bookingRequests";
import { TODAY } from "../demo/demo";
import { PERSONAS } from "../demo/personas";
import type { MailDriver } from "./MailDriver";

export async function captureSignInMails(mail: MailDriver): Promise<void> {
  const { baseURL } = mail.visitor;
  const locale = mail.phone.language;
  await api.requestSignInCode({ baseURL, body: { email: mail.visitor.email, locale } });
  await mail.captureMail("sign-in-code");

  const email = `ece.${locale}@meltem.example`;
  await api.requestStaffSignInCode({ baseURL, body: { email, locale } });
  await mail.captureMail("staff-unknown", email);

  await api.inviteStaffMember({
    ...mail.staff,
    body: { name: "Ece Arslan", email, role: "administrator", venueIds: [], locale },
  });
  await mail.captureMail("staff-invitation", email);
}

export async function captureEnquiryMail(mail: MailDriver, venueId: string): Promise<void> {
  const { profile, email, question, answer } = PERSONAS[mail.phone.language];
  const body = { ...profile, email, venueId, message: question };
  const { data: enquiry } = await api.createEnquiry({ ...addIdempotencyKey(mail.visitor), body });
  await api.replyToEnquiry({ ...mail.staff, path: { id: enquiry.id }, body: { answer } });
  await mail.captureMail("enquiry-answered");
}

/** Both entries have free capacity, so the next check alerts them. */
export async function captureWaitlistMails(
  mail: MailDriver,
  requests: BookingRequests,
  server: TestServer,
  restaurantId: string,
): Promise<void> {
  const { refId: sessionId } = await requests.findSession("Golden Hour Sail", "boat");
  const entries: api.CreateWaitlistEntryRequest[] = [
    { kind: "session", sessionId, quantity: 2 },
    { kind: "table", venueId: restaurantId, date: TODAY, meal: "dinner", partySize: 2 },
  ];
  for (const body of entries) {
    await api.createWaitlistEntry({ ...mail.visitor, body });
    await server.triggerScheduledJob("check_waitlist");
    await mail.captureMail(`waitlist-${body.kind}`);
  }
}
