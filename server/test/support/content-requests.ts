import { getOnlyRow } from "../../src/database/database.js";
import { photos } from "../../src/database/schema/photos.js";
import type { TestServer } from "./test-server.js";

// Each builder returns a valid body for a staff route.

export const TEXT = { en: "Harbour House", tr: "Liman Evi" };
export const OTHER_TEXT = { en: "Pier House", tr: "İskele Evi" };

const POSITION = { lat: 37.104, lon: 27.284 };
const LOCATION = { ...POSITION, level: 0, locationName: TEXT };
const CONTACT = { phone: "+902520000001", email: "desk@meltem.example" };

export function buildVenueRequest(overrides: object = {}) {
  return {
    type: "restaurant",
    name: TEXT,
    description: TEXT,
    news: null,
    category: [],
    cuisine: [],
    features: [],
    priceLevel: null,
    featured: false,
    bookable: false,
    checkInTime: "15:00",
    checkOutTime: "12:00",
    ageMin: null,
    ageMax: null,
    residence: null,
    openingHours: [],
    openingExceptions: [],
    photoIds: [],
    ...CONTACT,
    ...LOCATION,
    ...overrides,
  };
}

export function buildEventRequest(venueId: string, overrides: object = {}) {
  return {
    venueId,
    kind: "event",
    category: "concert",
    programmeId: null,
    title: TEXT,
    description: TEXT,
    priceNote: TEXT,
    items: [],
    ageMin: null,
    ageMax: null,
    boat: null,
    photoIds: [],
    ...overrides,
  };
}

export function buildProgrammeRequest(overrides: object = {}) {
  const dates = { startDate: "2027-06-07", endDate: "2027-06-07" };
  return { title: TEXT, description: TEXT, photoIds: [], ...dates, ...overrides };
}

export function buildArticleRequest(overrides: object = {}) {
  return { title: TEXT, summary: TEXT, body: TEXT, photoIds: [], ...POSITION, ...overrides };
}

export function buildAmenityRequest(overrides: object = {}) {
  return { kind: "atm", title: TEXT, hours: TEXT, note: TEXT, ...LOCATION, ...overrides };
}

export function buildDestinationRequest(overrides: object = {}) {
  const details = { name: TEXT, address: "1 Marina Road", arrivalOptions: [], origins: [] };
  return { ...details, ...CONTACT, ...POSITION, version: 0, ...overrides };
}

export async function createPhoto({ database }: TestServer) {
  const values = { thumbhash: "AA==", listImage: Buffer.alloc(1), fullImage: Buffer.alloc(1) };
  const { id, thumbhash } = getOnlyRow(await database.insert(photos).values(values).returning());
  return { id, thumbhash };
}
