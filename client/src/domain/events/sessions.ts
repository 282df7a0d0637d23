import type { BoatDetails, Booking, EventSession } from "@meltem/api-client";
import { addMinutes } from "date-fns/addMinutes";
import {
  type ClockTime,
  getIstanbulDate,
  getIstanbulTime,
  type Instant,
  type IsoDate,
} from "../time";

/** At or below this many places, the remaining capacity is highlighted. */
export const LOW_CAPACITY_LIMIT = 5;

export interface ScheduledSession {
  id: string;
  eventId: string;
  /** The Istanbul date of `startsAt`. */
  date: IsoDate;
  startsAt: string;
  endsAt: string;
  /** Undefined when it is unknown: the persisted schedule holds no capacity. */
  remainingCapacity?: number;
}

/** Both ends are inclusive. */
export interface DateSpan {
  startDate: IsoDate;
  endDate: IsoDate;
}

export function isDateInSpan(date: IsoDate, { startDate, endDate }: DateSpan): boolean {
  return startDate <= date && date <= endDate;
}

export function toScheduledSession(session: EventSession): ScheduledSession {
  const { id, eventId, startsAt, endsAt } = session;
  return { id, eventId, date: getIstanbulDate(startsAt), startsAt, endsAt };
}

export function toLiveSession(session: EventSession): ScheduledSession {
  return { ...toScheduledSession(session), remainingCapacity: session.remainingCapacity };
}

/** Replaces the part of `schedule` within `span`. Both lists must be in order of start. */
export function mergeLiveSessions(
  schedule: ScheduledSession[],
  liveSessions: EventSession[],
  span: DateSpan,
): ScheduledSession[] {
  return [
    ...schedule.filter(session => session.date < span.startDate),
    ...liveSessions.map(toLiveSession),
    ...schedule.filter(session => session.date > span.endDate),
  ];
}

/** A session can be booked until it starts. */
export function listUpcomingSessions(sessions: ScheduledSession[], now: Date): ScheduledSession[] {
  return sessions.filter(session => Date.parse(session.startsAt) > now.getTime());
}

export function listSessionDates(sessions: ScheduledSession[]): IsoDate[] {
  return [...new Set(sessions.map(session => session.date))];
}

export function isSoldOut(session: ScheduledSession): boolean {
  return session.remainingCapacity === 0;
}

/** False while the capacity is unknown. */
export function lacksCapacity(session: ScheduledSession, guestCount: number): boolean {
  return session.remainingCapacity !== undefined && session.remainingCapacity < guestCount;
}

/** Counts the places that `booking` holds as free, as the server does for a change. */
export function releaseOwnCapacity(
  sessions: EventSession[],
  booking: Pick<Booking, "refId" | "guests"> | undefined,
): EventSession[] {
  return sessions.map(session =>
    session.id === booking?.refId
      ? { ...session, remainingCapacity: session.remainingCapacity + booking.guests }
      : session,
  );
}

/** The first session with room for `guestCount`; else the first that is not sold out; else the first. */
export function findDefaultSession(
  sessions: ScheduledSession[],
  guestCount = 1,
): ScheduledSession | undefined {
  return (
    sessions.find(session => !lacksCapacity(session, guestCount)) ??
    sessions.find(session => !isSoldOut(session)) ??
    sessions[0]
  );
}

/** The total remaining capacity of `sessions`, if it is known and at most `LOW_CAPACITY_LIMIT`. */
export function getLowCapacity(sessions: ScheduledSession[]): number | undefined {
  const total = sessions.reduce((sum, session) => sum + (session.remainingCapacity ?? Infinity), 0);
  return sessions.length > 0 && total <= LOW_CAPACITY_LIMIT ? total : undefined;
}

export function getBoardingTime(departsAt: Instant, boat: BoatDetails): ClockTime {
  return getIstanbulTime(addMinutes(departsAt, -boat.boardingMinutes));
}
