import { randomUUID } from "node:crypto";
import { ENQUIRY_FIELDS, sendEnquiry } from "../../support/enquiries.js";
import { createEventSession, createTableSlot, createVenue } from "../../support/factories.js";
import { createStaff, createVisitor } from "../../support/principals.js";
import type { TestServer } from "../../support/test-server.js";
import { joinSessionWaitlist } from "../../support/waitlist.js";
import { createBearerHeaders, type RequestFactories } from "../support/api-request.js";
import { DATE_RANGE } from "./availability.js";
import { generateEmail } from "./sign-in.js";

async function createEnquiry(server: TestServer) {
  const { id: venueId } = await createVenue(server, { type: "residence" });
  const { body } = await sendEnquiry((await createVisitor(server)).client, { venueId }).expect(201);
  return { path: { id: body.id }, venueId };
}

async function createMemberFields(server: TestServer) {
  return { name: "Ece Demir", role: "manager", venueIds: [(await createVenue(server)).id] };
}

export const ACCOUNT_REQUESTS: RequestFactories = {
  getAccount: () => ({}),
  updateAccount: () => ({
    body: { name: "Deniz Kaya", phone: ENQUIRY_FIELDS.phone, locale: "tr" },
  }),
  deleteAccount: () => ({}),

  listNotifications: () => ({}),
  markNotificationsRead: () => ({ body: { ids: [randomUUID()] } }),
  registerDevice: () => ({ body: { token: "device-token", platform: "ios" } }),
  unregisterDevice: () => ({}),
  getNotificationSettings: () => ({}),
  updateNotificationSettings: () => ({ body: { bookingUpdates: false } }),

  listWaitlistEntries: () => ({}),
  createWaitlistEntry: async server => {
    const { venueId, date, meal } = await createTableSlot(server);
    return { body: { kind: "table", venueId, date, meal, partySize: 4 } };
  },
  deleteWaitlistEntry: async server => {
    const visitor = await createVisitor(server);
    const { body } = await joinSessionWaitlist(
      visitor.client,
      (await createEventSession(server)).id,
    );
    return { path: { id: body.id }, headers: createBearerHeaders(visitor) };
  },

  listEnquiries: () => ({}),
  createEnquiry: async server => ({
    body: { ...ENQUIRY_FIELDS, venueId: (await createVenue(server, { type: "residence" })).id },
  }),
  listStaffEnquiries: async server => ({
    query: { venueId: (await createEnquiry(server)).venueId },
  }),
  getStaffEnquiry: createEnquiry,
  replyToEnquiry: async server => ({
    ...(await createEnquiry(server)),
    body: { answer: "Saturday suits us." },
  }),

  getCurrentMember: () => ({}),
  updateCurrentMember: () => ({ body: { locale: "tr" } }),
  listStaffMembers: () => ({}),
  inviteStaffMember: async server => ({
    body: { ...(await createMemberFields(server)), email: generateEmail(), locale: "en" },
  }),
  updateStaffMember: async server => {
    const { id, version } = await createStaff(server, "door");
    return { path: { id }, body: { ...(await createMemberFields(server)), version } };
  },
  removeStaffMember: async server => ({ path: { id: (await createStaff(server, "door")).id } }),
  listAuditEntries: () => ({ query: DATE_RANGE }),
  listAuditAuthors: () => ({}),
};
