import * as api from "@meltem/api-client";
import type { TestServer } from "../../support/server";
import type { BookingRequests } from "../demo/bookingRequests";
import { TODAY } from "../demo/demo";
import { createClockOptions } from "../demo/demoServer";
import { PERSONAS } from "../demo/personas";
import type { MailDriver } from "./MailDriver";

const ROOM = "Waterfront Room";
const CHECK_IN = "2027-06-14";

export async function captureTableMails(
  mail: MailDriver,
  requests: BookingRequests,
): Promise<void> {
  const request = await requests.findTable("İskele Balık", "19:30", 4);
  const booking = await mail.createBooking(request, "table-confirmed");

  await mail.updateBooking(booking, { guests: 5 });
  await mail.captureMail("changed-by-visitor");

  const options = await mail.getStaffOptions(booking);
  await api.updateStaffBooking({ ...options, body: { ...options.body, guests: 4 } });
  await mail.captureMail("changed-by-staff");

  await mail.updateBooking(booking, { status: "cancelled" });
  await mail.captureMail("cancelled-by-visitor");
}

export async function captureSessionMails(
  mail: MailDriver,
  requests: BookingRequests,
): Promise<void> {
  const workshop = await requests.findSession("Paint a Clay Fish", "event");
  const children = { children: 2, childAges: [5, 8] };
  const booking = await mail.createBooking({ ...workshop, ...children }, "workshop-confirmed");
  await api.cancelStaffBooking(await mail.getStaffOptions(booking));
  await mail.captureMail("cancelled-by-staff");

  const body = { reason: PERSONAS[mail.phone.language].cancellationReason };
  const requestsByName = {
    session: await requests.findSession("Jazz on the Water", "event"),
    sailing: await requests.findSession("Golden Hour Sail", "boat"),
  };
  for (const [name, request] of Object.entries(requestsByName)) {
    await mail.createBooking(request, `${name}-confirmed`);
    await api.cancelEventSession({ ...mail.staff, path: { id: request.refId }, body });
    await mail.captureMail(`${name}-cancelled`);
  }
}

async function createConfirmedStay(
  mail: MailDriver,
  requests: BookingRequests,
): Promise<api.Booking> {
  const stay = await mail.createBooking(await requests.findRoom(ROOM, CHECK_IN, "2027-06-16"));
  await api.confirmBooking(await mail.getStaffOptions(stay));
  await mail.captureMail("stay-confirmed");
  return stay;
}

async function requestExtraNight(
  mail: MailDriver,
  requests: BookingRequests,
  stay: api.Booking,
): Promise<void> {
  const { checkIn, checkOut, expectedTotalPrice } = await requests.findRoom(
    ROOM,
    CHECK_IN,
    "2027-06-17",
  );
  await mail.updateBooking(stay, { checkIn, checkOut, expectedTotalPrice });
  await mail.captureMail("change-requested");
}

export async function captureStayMails(mail: MailDriver, requests: BookingRequests): Promise<void> {
  const reason = PERSONAS[mail.phone.language].declineReason;
  const room = await requests.findRoom(ROOM, CHECK_IN, "2027-06-16");
  const pendingStay = await mail.createBooking(room, "stay-requested");
  const stayOptions = await mail.getStaffOptions(pendingStay);
  await api.declineBooking({ ...stayOptions, body: { ...stayOptions.body, reason } });
  await mail.captureMail("stay-declined");

  const stay = await createConfirmedStay(mail, requests);
  await requestExtraNight(mail, requests, stay);
  await api.withdrawChangeRequest({ ...mail.visitor, path: { id: stay.id } });
  await mail.captureMail("change-withdrawn");

  await requestExtraNight(mail, requests, stay);
  const changeOptions = await mail.getStaffOptions(stay);
  await api.declineChangeRequest({ ...changeOptions, body: { ...changeOptions.body, reason } });
  await mail.captureMail("change-declined");

  await requestExtraNight(mail, requests, stay);
  await api.acceptChangeRequest(await mail.getStaffOptions(stay));
  await mail.captureMail("change-accepted");
}

/** Moves the clock of `server` forward by three days. */
export async function captureOverdueMails(
  mail: MailDriver,
  requests: BookingRequests,
  server: TestServer,
): Promise<void> {
  async function expireRequests(date: string): Promise<void> {
    await server.restart(createClockOptions(new Date(date)));
    await server.triggerScheduledJob("expire_booking_requests");
  }

  const table = await mail.createBooking(await requests.findTable("Sedef", "20:00", 2));
  await mail.createBooking(await requests.findRoom(ROOM, TODAY, CHECK_IN));
  await requestExtraNight(mail, requests, await createConfirmedStay(mail, requests));

  await expireRequests("2027-06-13");
  await mail.captureMail("stay-expired");
  await expireRequests("2027-06-15");
  await mail.captureMail("change-expired");
  await api.markBookingNoShow(await mail.getStaffOptions(table));
  await mail.captureMail("no-show");
}
