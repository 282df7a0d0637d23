import { createOpenRoomType } from "../../support/booking-requests.js";
import { TEXT } from "../../support/content-requests.js";
import {
  createEvent,
  createEventSession,
  createRoomType,
  createTableSlot,
  createVenue,
} from "../../support/factories.js";
import type { TestServer } from "../../support/test-server.js";
import { createSaturdayDinner, DINNER_HOURS } from "../../tables/schedule-factories.js";
import type { RequestFactories } from "../support/api-request.js";

export const DATE_RANGE = { startDate: "2027-06-10", endDate: "2027-06-12" };
export const STAY_QUERY = { checkIn: "2027-06-10", checkOut: "2027-06-12", adults: 2 };
export const SLOT_QUERY = { date: "2027-06-12", partySize: 2 };

const SESSION_FIELDS = { durationMinutes: 60, capacity: 20 };
const ROOM_TYPE_FIELDS = {
  kind: "room",
  name: TEXT,
  description: TEXT,
  view: TEXT,
  maxGuests: 2,
  sizeM2: 30,
  nightlyRate: "6000",
  amenities: ["balcony"],
  photoIds: [],
};

async function createRoomTypePath(server: TestServer) {
  return { path: { id: (await createRoomType(server)).id } };
}

async function createSessionPath(server: TestServer) {
  return { path: { id: (await createEventSession(server)).id } };
}

async function createSlotQuery(server: TestServer) {
  return { query: { ...SLOT_QUERY, venueId: (await createTableSlot(server)).venueId } };
}

async function createSessionQuery(server: TestServer) {
  return { query: { ...DATE_RANGE, eventId: (await createEventSession(server)).eventId } };
}

export const AVAILABILITY_REQUESTS: RequestFactories = {
  listRoomAvailability: async server => ({
    query: { ...STAY_QUERY, venueId: (await createOpenRoomType(server)).venueId },
  }),
  listRoomInventory: async server => ({
    query: { ...DATE_RANGE, venueId: (await createOpenRoomType(server)).venueId },
  }),
  listExpiringAllotments: async server => {
    await createOpenRoomType(server);
    return {};
  },
  updateRoomInventory: async server => {
    const { id: roomTypeId, inventoryVersion: version } = await createRoomType(server);
    return {
      path: { roomTypeId },
      body: { ...DATE_RANGE, weekdays: [6], capacity: 3, rate: "8500.50", version },
    };
  },
  listStaffRoomTypes: async server => ({
    query: { venueId: (await createRoomType(server)).venueId },
  }),
  createRoomType: async server => ({
    body: { ...ROOM_TYPE_FIELDS, venueId: (await createVenue(server, { type: "hotel" })).id },
  }),
  updateRoomType: async server => ({
    ...(await createRoomTypePath(server)),
    body: { ...ROOM_TYPE_FIELDS, version: 1 },
  }),
  deleteRoomType: createRoomTypePath,
  archiveRoomType: createRoomTypePath,
  restoreRoomType: createRoomTypePath,

  listTableSlots: createSlotQuery,
  getOpenMeals: createSlotQuery,
  getNextAvailableTableDate: createSlotQuery,
  listStaffTableSlots: createSlotQuery,
  getTableSchedule: async server => ({ path: { venueId: (await createVenue(server)).id } }),
  saveTableSchedule: async server => ({
    path: { venueId: (await createVenue(server)).id },
    body: {
      weekly: [createSaturdayDinner()],
      exceptions: [{ date: "2027-06-13", meal: "dinner", hours: DINNER_HOURS }],
      version: 0,
    },
  }),

  listEventSessions: createSessionQuery,
  listStaffEventSessions: createSessionQuery,
  createEventSessions: async server => {
    const { id: eventId } = await createEvent(server);
    return {
      body: { ...DATE_RANGE, ...SESSION_FIELDS, eventId, weekdays: [6], startTimes: ["21:00"] },
    };
  },
  updateEventSession: async server => ({
    ...(await createSessionPath(server)),
    body: { ...SESSION_FIELDS, date: "2027-06-12", startTime: "20:00", version: 1 },
  }),
  deleteEventSession: createSessionPath,
  previewEventSessionCancellation: createSessionPath,
  cancelEventSession: async server => ({
    ...(await createSessionPath(server)),
    body: { reason: "High winds" },
  }),
};
