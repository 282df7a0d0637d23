// Every bound is inclusive.

export const MAX_STAY_NIGHTS = 30;
/** How far from today a check-in may be. */
export const MAX_CHECK_IN_DAYS_AHEAD = 365;
export const MIN_ROOM_ADULTS = 1;

export const MAX_TABLE_PARTY_SIZE = 20;
/** How far from today table slots exist. */
export const TABLE_SLOT_DAYS_AHEAD = 90;
/** A slot that starts sooner is hidden and refused. */
export const MIN_TABLE_LEAD_MINUTES = 30;

/** Guests per booking of an event, a package or a boat. */
export const MAX_SESSION_GUESTS = 10;
export const MAX_CHILD_AGE_YEARS = 17;

/** How long before the start a visitor may last modify or cancel. */
export const CHANGE_DEADLINE_HOURS = 24;
export const TABLE_CHANGE_DEADLINE_HOURS = 2;

export const MAX_UPCOMING_BOOKINGS = 30;
export const MAX_NOTE_LENGTH = 300;
/** The reason that staff give for declining or cancelling. */
export const MAX_REASON_LENGTH = 300;

/** How long after a phone booking's end its guest's details are kept. */
export const PHONE_GUEST_RETENTION_DAYS = 90;
