import sharp from "sharp";
import { destination } from "../../../src/database/schema/destination.js";
import { createMapFile, TWO_LEVEL_SITE } from "../../site-map/geojson-factories.js";
import {
  createAdministratorClient,
  createClosure,
  findEdgeIds,
  importMap,
} from "../../site-map/map-requests.js";
import { createProgramme } from "../../support/catalogue.js";
import {
  buildAmenityRequest,
  buildArticleRequest,
  buildDestinationRequest,
  buildEventRequest,
  buildProgrammeRequest,
  buildVenueRequest,
  createPhoto,
  TEXT,
} from "../../support/content-requests.js";
import { createAmenity, createEvent, createVenue } from "../../support/factories.js";
import type { TestServer } from "../../support/test-server.js";
import type { RequestFactories } from "../support/api-request.js";

// Every list and nested object has an entry, so that their fields are mutated too.
const PERIOD = { opens: "09:00", closes: "17:00", closesNextDay: false };
const VENUE_REQUEST = buildVenueRequest({
  type: "residence",
  category: ["luxury"],
  residence: { sizeM2: 90, bedrooms: 2, bathrooms: 1, features: [TEXT] },
  openingHours: [{ ...PERIOD, weekday: 1 }],
  openingExceptions: [{ date: "2027-06-12", label: TEXT, periods: [PERIOD] }],
});
const BOAT_FIELDS = {
  kind: "boat",
  category: null,
  boat: { type: "trip", boardingMinutes: 15, stepFreeBoarding: true },
  items: [TEXT],
};
const DESTINATION_LISTS = {
  arrivalOptions: [{ kind: "road", title: TEXT, text: TEXT }],
  origins: [{ name: TEXT, lat: 37.25, lon: 27.66, roadDistanceKm: 52, drivingMinutes: 55 }],
};

function toUpdateRequest({ id, version }: { id: string; version: number }, body: object) {
  return { path: { id }, body: { ...body, version } };
}

function toPathRequest({ id }: { id: string }) {
  return { path: { id } };
}

async function createArticle(server: TestServer) {
  const client = await createAdministratorClient(server);
  return (await client.post("/staff/articles").send(buildArticleRequest())).body;
}

async function createClosureRequest(server: TestServer) {
  await importMap(server, TWO_LEVEL_SITE);
  const period = { startsAt: "2027-06-02T09:00:00Z", endsAt: "2027-06-03T09:00:00Z" };
  return { body: { edgeIds: await findEdgeIds(server, "Quay Lift"), ...period, reason: TEXT } };
}

export const CONTENT_REQUESTS: RequestFactories = {
  getHealth: () => ({}),

  listVenues: () => ({}),
  listStaffVenues: server => createVenue(server).then(() => ({})),
  createVenue: async server => ({
    body: { ...VENUE_REQUEST, photoIds: [(await createPhoto(server)).id] },
  }),
  updateVenue: async server =>
    toUpdateRequest(
      await createVenue(server, { type: "residence", bookable: false }),
      VENUE_REQUEST,
    ),
  deleteVenue: async server => toPathRequest(await createVenue(server)),
  archiveVenue: async server => toPathRequest(await createVenue(server)),
  restoreVenue: async server => toPathRequest(await createVenue(server)),

  listEvents: () => ({}),
  listStaffEvents: server => createEvent(server).then(() => ({})),
  createEvent: async server => ({
    body: buildEventRequest((await createVenue(server)).id, BOAT_FIELDS),
  }),
  updateEvent: async server => {
    const event = await createEvent(server);
    return toUpdateRequest(event, buildEventRequest(event.venueId));
  },
  deleteEvent: async server => toPathRequest(await createEvent(server)),
  archiveEvent: async server => toPathRequest(await createEvent(server)),
  restoreEvent: async server => toPathRequest(await createEvent(server)),

  listProgrammes: () => ({}),
  listStaffProgrammes: () => ({}),
  createProgramme: () => ({ body: buildProgrammeRequest() }),
  updateProgramme: async server =>
    toUpdateRequest(await createProgramme(server), buildProgrammeRequest()),
  deleteProgramme: async server => toPathRequest(await createProgramme(server)),

  listArticles: () => ({}),
  listStaffArticles: () => ({}),
  createArticle: () => ({ body: buildArticleRequest() }),
  updateArticle: async server =>
    toUpdateRequest(await createArticle(server), buildArticleRequest()),
  deleteArticle: async server => toPathRequest(await createArticle(server)),

  listAmenities: () => ({}),
  listStaffAmenities: () => ({}),
  createAmenity: () => ({ body: buildAmenityRequest() }),
  updateAmenity: async server =>
    toUpdateRequest(await createAmenity(server), buildAmenityRequest()),
  deleteAmenity: async server => toPathRequest(await createAmenity(server)),

  getDestination: () => ({}),
  getStaffDestination: () => ({}),
  saveDestination: async server => {
    await server.database.delete(destination);
    return { body: buildDestinationRequest(DESTINATION_LISTS) };
  },

  getPhoto: async server => ({ path: { id: (await createPhoto(server)).id, size: "list" } }),
  uploadPhoto: async () => ({
    file: await sharp({ create: { width: 8, height: 8, channels: 3, background: "blue" } })
      .jpeg()
      .toBuffer(),
  }),

  getMapGraph: () => ({}),
  getStaffMapGraph: () => ({}),
  importMap: () => ({ file: createMapFile(TWO_LEVEL_SITE) }),
  previewMapImport: () => ({ file: createMapFile(TWO_LEVEL_SITE) }),
  listMapClosures: () => ({}),
  createMapClosure: createClosureRequest,
  previewMapClosure: createClosureRequest,
  endMapClosure: async server => {
    await importMap(server, TWO_LEVEL_SITE);
    return toPathRequest((await createClosure(server, "Quay Lift")).body);
  },
};
