import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { AuditSubject } from "../audit/record-audit-entry.js";
import { toIstanbulDate, toIstanbulTime } from "../common/istanbul-time.js";
import type { EventRow, EventSessionRow } from "../database/schema/events.js";
import type { EventSession } from "./event-sessions.schemas.js";
import type { StaffEventSession } from "./staff-event-sessions.schemas.js";

export function toEventSession(row: EventSessionRow): EventSession {
  return {
    id: row.id,
    eventId: row.eventId,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    capacity: row.capacity,
    remainingCapacity: row.capacity - row.bookedCount,
  };
}

export function toStaffEventSession(row: EventSessionRow): StaffEventSession {
  return {
    ...toEventSession(row),
    date: toIstanbulDate(row.startsAt),
    startTime: toIstanbulTime(row.startsAt),
    durationMinutes: differenceInMinutes(row.endsAt, row.startsAt),
    bookedCount: row.bookedCount,
    cancelledAt: row.cancelledAt?.toISOString() ?? null,
    version: row.version,
  };
}

export function toAuditSubject(event: EventRow, { id, startsAt }: EventSessionRow): AuditSubject {
  const entityLabel = `${event.title.en}, ${toIstanbulDate(startsAt)} ${toIstanbulTime(startsAt)}`;
  return { entityType: "eventSession", entityId: id, entityLabel, venueId: event.venueId };
}
