import { randomUUID } from "node:crypto";
import * as api from "@meltem/api-client";
import type { MailInbox } from "../../support/mailInbox";
import { addIdempotencyKey, createVisitorSession, type StaffSession } from "../../support/sessions";
import { BookingRequests } from "./bookingRequests";
import { createInstant, type DemoVisitor, getId, type Language, TODAY } from "./demo";
import { PERSONAS } from "./personas";

/** Creates a visitor with a booking of each kind and status, a plan, enquiries and an alert. */
export async function seedVisitor(
  language: Language,
  staff: StaffSession,
  inbox: MailInbox,
  catalogueIds: Record<string, string>,
): Promise<DemoVisitor> {
  const { profile, email, note, question, answer, declineReason } = PERSONAS[language];
  const visitor = await createVisitorSession(staff.baseURL, inbox, email);
  const requests = new BookingRequests(staff.baseURL, catalogueIds);
  const result: DemoVisitor = { token: visitor.token, bookingIds: {} };

  async function addBooking(name: string, body: api.CreateBookingRequest): Promise<api.Booking> {
    const { data: booking } = await api.createBooking({ ...addIdempotencyKey(visitor), body });
    result.bookingIds[name] = booking.id;
    return booking;
  }

  async function getVersion({ id }: api.Booking): Promise<number> {
    return (await api.getStaffBooking({ ...staff, path: { id } })).data.version;
  }

  async function seedPlan(): Promise<void> {
    const lunch = await addBooking("lunch", await requests.findTable("Forno Blu", "13:00", 4));
    const dinnerRequest = await requests.findTable("İskele Balık", "19:30", 4);
    const dinner = await addBooking("dinner", { ...dinnerRequest, note });
    const stops = [
      { bookingId: lunch.id, startTime: lunch.startAt, endTime: lunch.endAt },
      createVisit(getId(catalogueIds, "Pirate Cove"), "15:00", "16:00"),
      createVisit(getId(catalogueIds, "Keten"), "16:00", "17:00"),
      { bookingId: dinner.id, startTime: dinner.startAt, endTime: dinner.endAt },
    ];
    const items = stops.map((stop, order) => ({ ...stop, order, id: randomUUID() }));
    await api.savePlan({ ...visitor, body: { date: TODAY, version: 0, items } });
  }

  async function seedSessions(): Promise<void> {
    const workshop = await requests.findSession("Paint a Clay Fish", "event");
    await addBooking("workshop", { ...workshop, children: 2, childAges: [5, 8] });
    await addBooking("boat", await requests.findSession("Golden Hour Sail", "boat"));
    const concert = await requests.findSession("Jazz on the Water", "event");
    const booking = await addBooking("concert", concert);
    const body = { version: await getVersion(booking) };
    await api.cancelStaffBooking({ ...staff, path: { id: booking.id }, body });
  }

  async function seedStays(): Promise<void> {
    const room = await requests.findRoom("Waterfront Room", "2027-06-25", "2027-06-27");
    await addBooking("pending-stay", room);

    const declined = await addBooking("declined-stay", room);
    const refusal = { version: await getVersion(declined), reason: declineReason };
    await api.declineBooking({ ...staff, path: { id: declined.id }, body: refusal });

    await addStayWithChangeRequest("confirmed-stay", "Studio Loft");

    const unchanged = await addStayWithChangeRequest("unchanged-stay", "Garden Twin");
    const body = { version: await getVersion(unchanged), reason: declineReason };
    await api.declineChangeRequest({ ...staff, path: { id: unchanged.id }, body });
  }

  async function addStayWithChangeRequest(name: string, room: string): Promise<api.Booking> {
    const stay = await addBooking(name, await requests.findRoom(room, "2027-07-05", "2027-07-07"));
    const path = { id: stay.id };
    await api.confirmBooking({ ...staff, path, body: { version: await getVersion(stay) } });

    const longerStay = await requests.findRoom(room, "2027-07-05", "2027-07-08");
    const { checkIn, checkOut, expectedTotalPrice } = longerStay;
    await api.updateBooking({ ...visitor, path, body: { checkIn, checkOut, expectedTotalPrice } });
    return stay;
  }

  async function addEnquiry(residence: string): Promise<string> {
    const body = { ...profile, email, venueId: getId(catalogueIds, residence), message: question };
    return (await api.createEnquiry({ ...addIdempotencyKey(visitor), body })).data.id;
  }

  await api.updateAccount({ ...visitor, body: { ...profile, locale: language } });
  await seedPlan();
  await seedSessions();
  await seedStays();

  const enquiryId = await addEnquiry("Cape Villas");
  await api.replyToEnquiry({ ...staff, path: { id: enquiryId }, body: { answer } });
  await addEnquiry("Marina Apartments");

  // No slot holds this party, so no alert removes the entry.
  const venueId = getId(catalogueIds, "Günbatımı");
  await api.createWaitlistEntry({
    ...visitor,
    body: { kind: "table", venueId, date: "2027-06-19", meal: "dinner", partySize: 20 },
  });
  return result;
}

function createVisit(
  venueId: string,
  startTime: string,
  endTime: string,
): Pick<api.SavePlanItem, "venueId" | "startTime" | "endTime"> {
  return { venueId, startTime: createInstant(startTime), endTime: createInstant(endTime) };
}
