import {
  ICalAttendeeStatus,
  ICalCalendar,
  ICalCalendarMethod,
  ICalEventStatus,
} from "ical-generator";
import type { BookingStatus } from "../../database/schema/bookings.js";
import type { CalendarAttachment } from "../../mail/mailer.js";
import type { BookingChange } from "./booking-change.repository.js";

const CALENDAR_STATUSES: Partial<Record<BookingStatus, ICalEventStatus>> = {
  pending: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  declined: ICalEventStatus.CANCELLED,
  cancelled: ICalEventStatus.CANCELLED,
};

/**
 * Each attachment of a booking has the same UID and a higher sequence, so that a calendar updates
 * or removes its entry. A booking that is over has none.
 */
export function createBookingCalendar(
  { entry, entryIndex, booking, user, venue }: BookingChange,
  texts: { summary: string; description: string },
): CalendarAttachment | undefined {
  const status = CALENDAR_STATUSES[entry.status];
  if (!status) {
    return undefined;
  }
  const method =
    status === ICalEventStatus.CANCELLED ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  const calendar = new ICalCalendar({ method, prodId: { company: "Meltem", product: "Bookings" } });
  calendar.createEvent({
    ...texts,
    id: booking.id,
    sequence: entryIndex,
    status,
    stamp: entry.createdAt,
    start: booking.startAt,
    end: booking.endAt,
    location: `${venue.name[user.locale]}, ${venue.locationName[user.locale]}`,
    organizer: { name: "Meltem", email: venue.email },
    attendees: [{ email: user.email, status: ICalAttendeeStatus.ACCEPTED, rsvp: false }],
  });
  return { filename: `meltem-${booking.code}.ics`, method, content: calendar.toString() };
}
