import { randomUUID } from "node:crypto";
import type {
  Amenity,
  Article,
  Destination,
  Event,
  OpeningHour,
  Photo,
  Programme,
  RoomType,
  Venue,
} from "@meltem/api-client";

const POSITION = { lat: 37.03, lon: 27.42 };

/** `name` is a picture of the server's demo catalogue. */
export function createPhoto(name = "marina-golden-hour"): Photo {
  const url = `/photos/${name}.webp`;
  return { url, listUrl: url, thumbhash: "1QcSHQRnh493V4dIh4eXh1h4kJUI" };
}

export function createDailyHours(opens: string, closes: string): OpeningHour[] {
  const closesNextDay = closes <= opens;
  return Array.from({ length: 7 }, (_, weekday) => ({ weekday, opens, closes, closesNextDay }));
}

export function createDestination(overrides: Partial<Destination> = {}): Destination {
  return {
    name: "Meltem Marina",
    ...POSITION,
    address: "Liman Caddesi 1, Muğla",
    phone: "+902520000000",
    email: "info@meltem.example",
    arrivalOptions: [],
    origins: [],
    limits: {
      maxStayNights: 30,
      maxCheckInDaysAhead: 365,
      maxTablePartySize: 20,
      tableSlotDaysAhead: 90,
      minTableLeadMinutes: 30,
      maxSessionGuests: 10,
      maxChildAgeYears: 17,
      changeDeadlineHours: 24,
      tableChangeDeadlineHours: 2,
      maxUpcomingBookings: 30,
      maxNoteLength: 300,
    },
    ...overrides,
  };
}

/** By default a bookable restaurant that is open from 12:00 to 23:00. */
export function createVenue(overrides: Partial<Venue> = {}): Venue {
  return {
    id: randomUUID(),
    type: "restaurant",
    name: "İskele Balık",
    description: "The morning’s catch, grilled over olive wood on the quay.",
    news: null,
    category: [],
    cuisine: [],
    features: [],
    priceLevel: null,
    photos: [createPhoto("seafood-table")],
    ...POSITION,
    level: 0,
    locationName: "West Quay",
    mapNodeId: null,
    phone: "+902520000001",
    email: "venue@meltem.example",
    openingHours: createDailyHours("12:00", "23:00"),
    openingExceptions: [],
    bookable: true,
    featured: false,
    ageMin: null,
    ageMax: null,
    meals: (overrides.type ?? "restaurant") === "restaurant" ? ["lunch", "dinner"] : [],
    hotel: null,
    residence: null,
    ...overrides,
  };
}

export function createRoomType(overrides: Partial<RoomType> = {}): RoomType {
  return {
    id: randomUUID(),
    venueId: randomUUID(),
    kind: "room",
    name: "Waterfront Room",
    description: "A bright double room with a balcony over the quay.",
    view: "Marina view",
    maxGuests: 2,
    sizeM2: 32,
    nightlyRate: "6000.00",
    amenities: ["breakfast", "balcony"],
    photos: [createPhoto("waterfront-room-morning")],
    ...overrides,
  };
}

/** Pass `roomTypes` cheapest first. The hotel's copies of them get its id as `venueId`. */
export function createHotel({
  id = randomUUID(),
  roomTypes = [createRoomType()],
  ...overrides
}: Partial<Venue> & { roomTypes?: RoomType[] } = {}): Venue {
  return createVenue({
    id,
    type: "hotel",
    name: "Meltem Palas",
    description: "A grand hotel at the head of the harbour.",
    photos: [createPhoto("grand-hotel-facade")],
    openingHours: createDailyHours("00:00", "00:00"),
    hotel: {
      checkInTime: "15:00",
      checkOutTime: "12:00",
      lowestRate: roomTypes[0]?.nightlyRate ?? null,
      roomTypes: roomTypes.map(roomType => ({ ...roomType, venueId: id })),
    },
    ...overrides,
  });
}

export function createEvent(overrides: Partial<Event> = {}): Event {
  return {
    id: randomUUID(),
    venueId: randomUUID(),
    kind: "event",
    category: "concert",
    programmeId: null,
    programme: null,
    title: "Jazz Under the Stars",
    description: "A quartet plays standards at the end of the pier.",
    priceNote: "₺600 per person, paid at the venue",
    items: [],
    ageMin: null,
    ageMax: null,
    boat: null,
    photos: [createPhoto("jazz-on-the-pier")],
    ...overrides,
  };
}

export function createProgramme(overrides: Partial<Programme> = {}): Programme {
  return {
    id: randomUUID(),
    title: "Summer Regatta",
    description: "Three days of racing off the breakwater.",
    startDate: "2027-06-11",
    endDate: "2027-06-13",
    photos: [createPhoto("regatta")],
    ...overrides,
  };
}

export function createAmenity(overrides: Partial<Amenity> = {}): Amenity {
  return {
    id: randomUUID(),
    kind: "info",
    title: "Information desk",
    hours: "09:00–23:00",
    note: "Maps, wheelchairs and pushchairs to borrow.",
    ...POSITION,
    level: 0,
    locationName: "Main Gate",
    mapNodeId: null,
    ...overrides,
  };
}

export function createArticle(overrides: Partial<Article> = {}): Article {
  return {
    id: randomUUID(),
    title: "Up to the windmills",
    summary: "A short climb for the best view of the bay.",
    body: "Set off **an hour before sunset**, and take water.",
    photos: [createPhoto("hilltop-windmills")],
    lat: null,
    lon: null,
    ...overrides,
  };
}
