import * as limits from "../bookings/booking-limits.js";
import type { Locale } from "../database/schema/columns.js";
import type { DestinationRow } from "../database/schema/destination.js";
import type { BookingLimits, Destination } from "./destination.schemas.js";

const BOOKING_LIMITS: BookingLimits = {
  maxStayNights: limits.MAX_STAY_NIGHTS,
  maxCheckInDaysAhead: limits.MAX_CHECK_IN_DAYS_AHEAD,
  maxTablePartySize: limits.MAX_TABLE_PARTY_SIZE,
  tableSlotDaysAhead: limits.TABLE_SLOT_DAYS_AHEAD,
  minTableLeadMinutes: limits.MIN_TABLE_LEAD_MINUTES,
  maxSessionGuests: limits.MAX_SESSION_GUESTS,
  maxChildAgeYears: limits.MAX_CHILD_AGE_YEARS,
  changeDeadlineHours: limits.CHANGE_DEADLINE_HOURS,
  tableChangeDeadlineHours: limits.TABLE_CHANGE_DEADLINE_HOURS,
  maxUpcomingBookings: limits.MAX_UPCOMING_BOOKINGS,
  maxNoteLength: limits.MAX_NOTE_LENGTH,
};

export const EMPTY_DESTINATION: Destination = {
  name: null,
  lat: null,
  lon: null,
  address: null,
  phone: null,
  email: null,
  arrivalOptions: [],
  origins: [],
  limits: BOOKING_LIMITS,
};

export function toDestination(row: DestinationRow, locale: Locale): Destination {
  return {
    name: row.name[locale],
    lat: row.lat,
    lon: row.lon,
    address: row.address,
    phone: row.phone,
    email: row.email,
    arrivalOptions: row.arrivalOptions.map(({ kind, title, text }) => ({
      kind,
      title: title[locale],
      text: text[locale],
    })),
    origins: row.origins.map(origin => ({ ...origin, name: origin.name[locale] })),
    limits: BOOKING_LIMITS,
  };
}
