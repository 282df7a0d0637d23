import { isEqual } from "date-fns/isEqual";
import { assertCapacityCoversBookings } from "../common/assert-capacity-covers-bookings.js";
import { listRangeDates } from "../common/date-range.js";
import { toInstant, toIstanbulDate } from "../common/istanbul-time.js";
import { ProblemException } from "../common/problem.js";
import type { EventSessionRow } from "../database/schema/events.js";
import type { CreateEventSessionsRequest } from "./staff-event-sessions.schemas.js";

const MAX_SERIES_SESSION_COUNT = 1000;

/** Each start time on each selected date, in order and without repeats. */
export function listSeriesStarts(series: CreateEventSessionsRequest): Date[] {
  const times = [...new Set(series.startTimes)].toSorted();
  const dates = listRangeDates(series, series.weekdays);
  const sessionCount = dates.length * times.length;
  if (sessionCount > MAX_SERIES_SESSION_COUNT) {
    throw new ProblemException(
      "too_many_sessions",
      `One request may create at most ${MAX_SERIES_SESSION_COUNT} sessions, received ${sessionCount}`,
    );
  }
  return dates.flatMap(date => times.map(time => toInstant(date, time)));
}

/** The `starts` that are in the future and not among `existingStarts`. Throws if there is none. */
export function selectNewStarts(starts: Date[], existingStarts: Date[], now: Date): Date[] {
  const futureStarts = starts.filter(start => start > now);
  if (futureStarts.length === 0) {
    throw new ProblemException(
      "no_future_dates",
      `A session must start after ${now.toISOString()}`,
    );
  }

  const existingTimestamps = new Set(existingStarts.map(start => start.getTime()));
  const newStarts = futureStarts.filter(start => !existingTimestamps.has(start.getTime()));
  if (newStarts.length === 0) {
    throw new ProblemException("already_exists", "The event has a session at each requested start");
  }
  return newStarts;
}

export function assertStartIsAvailable(start: Date, existingStarts: Date[], now: Date): void {
  selectNewStarts([start], existingStarts, now);
}

export function assertSessionIsActive(session: EventSessionRow, now: Date): void {
  if (session.cancelledAt !== null || session.endsAt <= now) {
    throw new ProblemException(
      "invalid_status_transition",
      `Session ${session.id} is cancelled or has ended`,
    );
  }
}

/** Visitors booked a particular time, so a booked session is cancelled, never moved. */
export function assertEditKeepsBookings(
  session: EventSessionRow,
  { startsAt, endsAt, capacity }: Pick<EventSessionRow, "startsAt" | "endsAt" | "capacity">,
): void {
  const { id, bookedCount } = session;
  const isSamePeriod = isEqual(startsAt, session.startsAt) && isEqual(endsAt, session.endsAt);
  if (bookedCount > 0 && !isSamePeriod) {
    throw new ProblemException(
      "has_bookings",
      `The date, startTime and durationMinutes of session ${id} are fixed while ${bookedCount} guests are booked`,
    );
  }
  assertCapacityCoversBookings(capacity, { date: toIstanbulDate(startsAt), bookedCount });
}
