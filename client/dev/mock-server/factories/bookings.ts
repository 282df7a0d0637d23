import { randomInt, randomUUID } from "node:crypto";
import type {
  Booking,
  Event,
  EventSession,
  PricedNight,
  RoomType,
  TableSlot,
  Venue,
} from "@meltem/api-client";
import { addMinutes } from "date-fns/addMinutes";
import { getChangeDeadline } from "@/domain/bookings/bookingRules";
import {
  countNights,
  createInstant,
  getIstanbulDate,
  type IsoDate,
  listDates,
} from "@/domain/time";
import { DEFAULT_ACCOUNT_ID } from "./account";
import { createDestination, createVenue } from "./catalogue";

const CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ";
const CODE_LENGTH = 8;
const DEFAULT_DURATION_MINUTES = 120;

type VenueFields = Pick<
  Booking,
  "title" | "photo" | "venueId" | "venueName" | "venueLocationName" | "venuePhone"
>;

function createCode(): string {
  const pickCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join("");
}

function getVenueFields(venue: Venue): VenueFields {
  return {
    title: venue.name,
    photo: venue.photos[0] ?? null,
    venueId: venue.id,
    venueName: venue.name,
    venueLocationName: venue.locationName,
    venuePhone: venue.phone,
  };
}

export function sumRates(nights: PricedNight[]): string {
  return nights.reduce((total, { rate }) => total + Number(rate), 0).toFixed(2);
}

/** By default a confirmed table for two on Saturday 12 June 2027 at 19:30, outside any catalogue. */
export function createBooking({
  kind = "table",
  startAt = "2027-06-12T16:30:00.000Z",
  ...overrides
}: Partial<Booking> = {}): Booking {
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    userId: DEFAULT_ACCOUNT_ID,
    code: createCode(),
    kind,
    refId: randomUUID(),
    status: "confirmed",
    statusReason: null,
    cancelledByStaff: false,
    startAt,
    endAt: addMinutes(startAt, DEFAULT_DURATION_MINUTES).toISOString(),
    serviceDate: getIstanbulDate(startAt),
    modifiableUntil: getChangeDeadline(kind, startAt, createDestination().limits).toISOString(),
    guests: 2,
    children: 0,
    childAges: [],
    note: null,
    ...getVenueFields(createVenue()),
    meal: kind === "table" ? "dinner" : null,
    checkIn: null,
    checkOut: null,
    nights: [],
    totalPrice: null,
    changeRequest: null,
    eventId: null,
    eventCategory: null,
    priceNote: null,
    boat: null,
    boardingAt: null,
    checkedInAt: null,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function createTableBooking(
  venue: Venue,
  slot: TableSlot,
  overrides: Partial<Booking> = {},
): Booking {
  return createBooking({
    ...getVenueFields(venue),
    refId: slot.id,
    startAt: slot.startsAt,
    endAt: slot.endsAt,
    serviceDate: slot.date,
    meal: slot.meal,
    ...overrides,
  });
}

export function createSessionBooking(
  venue: Venue,
  event: Event,
  session: EventSession,
  overrides: Partial<Booking> = {},
): Booking {
  const { boat } = event;
  return createBooking({
    ...getVenueFields(venue),
    kind: event.kind,
    refId: session.id,
    startAt: session.startsAt,
    endAt: session.endsAt,
    title: event.title,
    photo: event.photos[0] ?? null,
    eventId: event.id,
    eventCategory: event.category,
    priceNote: event.priceNote,
    boat,
    boardingAt: boat && addMinutes(session.startsAt, -boat.boardingMinutes).toISOString(),
    ...overrides,
  });
}

/** By default pending, from 18 to 20 June 2027, at the room type's own rate. */
export function createStayBooking(
  venue: Venue,
  roomType: RoomType,
  {
    checkIn = "2027-06-18",
    checkOut = "2027-06-20",
    ...overrides
  }: Partial<Booking> & { checkIn?: IsoDate; checkOut?: IsoDate } = {},
): Booking {
  if (!venue.hotel) throw new Error(`venue.type must be hotel, received ${venue.type}`);
  const dates = listDates(checkIn, countNights(checkIn, checkOut));
  const nights = overrides.nights ?? dates.map(date => ({ date, rate: roomType.nightlyRate }));
  return createBooking({
    ...getVenueFields(venue),
    kind: "room",
    refId: roomType.id,
    status: "pending",
    startAt: createInstant(checkIn, venue.hotel.checkInTime).toISOString(),
    endAt: createInstant(checkOut, venue.hotel.checkOutTime).toISOString(),
    title: roomType.name,
    photo: roomType.photos[0] ?? null,
    checkIn,
    checkOut,
    nights,
    totalPrice: sumRates(nights),
    ...overrides,
  });
}
