import { eq } from "drizzle-orm";
import { bookings } from "../../../src/database/schema/bookings.js";
import {
  bookAsNewVisitor,
  buildSessionRequest,
  buildStayRequest,
  buildTableRequest,
  createOpenRoomType,
  createSessionOfEvent,
} from "../../support/booking-requests.js";
import { ENQUIRY_FIELDS } from "../../support/enquiries.js";
import { createTableSlot, createVenue } from "../../support/factories.js";
import { buildPlanDay, buildPlanItem } from "../../support/plan-requests.js";
import {
  bookConfirmedStay,
  createCancelledPhoneBooking,
} from "../../support/staff-booking-requests.js";
import type { TestServer } from "../../support/test-server.js";
import { createBearerHeaders, type RequestFactories } from "../support/api-request.js";
import { SLOT_QUERY, STAY_QUERY } from "./availability.js";

const NOTE = "One guest has a nut allergy";
const REASON = "Closed for repairs";
const STAY_CHANGE = { checkIn: "2027-06-11", checkOut: "2027-06-13", expectedTotalPrice: "12000" };

type Booked = Awaited<ReturnType<typeof bookAsNewVisitor>>;

async function bookPendingStay(server: TestServer) {
  return bookAsNewVisitor(
    server,
    buildStayRequest(await createOpenRoomType(server), { note: NOTE }),
  );
}

/** Today's date puts it on the dashboard and allows its check-in. */
async function bookTableToday(server: TestServer) {
  const slot = await createTableSlot(server, { date: "2027-06-01" });
  return bookAsNewVisitor(server, buildTableRequest(slot, { note: NOTE }));
}

/** The booking's version is then 3. */
async function requestStayChange(server: TestServer) {
  const booked = await bookConfirmedStay(server);
  await booked.client.patch(booked.path).send(STAY_CHANGE).expect(200);
  return booked;
}

function toStaffRequest({ booking }: Booked, body?: object) {
  return { path: { id: booking.id }, body };
}

function toVisitorRequest(booked: Booked, body?: object) {
  return { ...toStaffRequest(booked, body), headers: createBearerHeaders(booked.visitor) };
}

async function createVenueFilter(server: TestServer) {
  return { query: { venueId: (await bookTableToday(server)).booking.venueId } };
}

export const BOOKING_REQUESTS: RequestFactories = {
  listBookings: () => ({ query: { scope: "past" } }),
  createBooking: async server => ({
    body: buildStayRequest(await createOpenRoomType(server), { note: NOTE }),
  }),
  getBooking: async server => toVisitorRequest(await bookTableToday(server)),
  updateBooking: async server => toVisitorRequest(await bookPendingStay(server), STAY_CHANGE),
  withdrawChangeRequest: async server => toVisitorRequest(await requestStayChange(server)),
  listBookingRoomAvailability: async server => ({
    ...toVisitorRequest(await bookPendingStay(server)),
    query: STAY_QUERY,
  }),
  listBookingTableSlots: async server => ({
    ...toVisitorRequest(await bookTableToday(server)),
    query: SLOT_QUERY,
  }),

  getPlan: () => ({}),
  savePlan: async server => ({
    body: buildPlanDay([
      buildPlanItem("10:00", "11:00", { venueId: (await createVenue(server)).id }),
    ]),
  }),
  bookPlan: async server => {
    const booking = buildTableRequest(await createTableSlot(server), { note: NOTE });
    return { body: buildPlanDay([buildPlanItem("19:30", "21:30", { booking })]) };
  },

  getDashboard: createVenueFilter,
  listStaffBookings: createVenueFilter,
  exportBookings: createVenueFilter,
  getStaffBooking: async server => toStaffRequest(await bookTableToday(server)),
  listStaffBookingRoomAvailability: async server => ({
    ...toStaffRequest(await bookPendingStay(server)),
    query: STAY_QUERY,
  }),
  createPhoneBooking: async server => {
    const session = await createSessionOfEvent(server, { ageMin: 4, ageMax: 12 });
    const booking = buildSessionRequest(session, { children: 1, childAges: [8], note: NOTE });
    return { body: { guestName: "Cem Aydın", guestPhone: ENQUIRY_FIELDS.phone, booking } };
  },
  updateStaffBooking: async server =>
    toStaffRequest(await bookTableToday(server), { guests: 3, version: 1 }),
  confirmBooking: async server => toStaffRequest(await bookPendingStay(server), { version: 1 }),
  declineBooking: async server =>
    toStaffRequest(await bookPendingStay(server), { version: 1, reason: REASON }),
  cancelStaffBooking: async server =>
    toStaffRequest(await bookTableToday(server), { version: 1, reason: REASON }),
  markBookingNoShow: async server => {
    const booked = await bookTableToday(server);
    await server.database
      .update(bookings)
      .set({ startAt: new Date() })
      .where(eq(bookings.id, booked.booking.id));
    return toStaffRequest(booked, { version: 1 });
  },
  acceptChangeRequest: async server =>
    toStaffRequest(await requestStayChange(server), { version: 3 }),
  declineChangeRequest: async server =>
    toStaffRequest(await requestStayChange(server), { version: 3, reason: REASON }),
  eraseBookingGuest: async server => ({
    path: { id: (await createCancelledPhoneBooking(server)).booking.id },
  }),
  checkInBooking: async server => {
    const { code, venueId } = (await bookTableToday(server)).booking;
    return { body: { code, venueId } };
  },
  undoCheckIn: async server => {
    const booked = await bookTableToday(server);
    await server.database
      .update(bookings)
      .set({ checkedInAt: new Date() })
      .where(eq(bookings.id, booked.booking.id));
    return toStaffRequest(booked);
  },
};
