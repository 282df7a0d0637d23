import { Inject, Injectable } from "@nestjs/common";
import { and, eq, getTableColumns, gt, gte, isNull, lt, sql } from "drizzle-orm";
import { toInstantRange } from "../common/date-range.js";
import type { Database } from "../database/database.js";
import { BROWSING_DATABASE } from "../database/database.module.js";
import { createOptionalFilter } from "../database/optional-filter.js";
import { events, type EventSessionRow, eventSessions } from "../database/schema/events.js";
import { venues } from "../database/schema/venues.js";
import type { EventSessionsQuery } from "./event-sessions.schemas.js";

@Injectable()
export class EventSessionsRepository {
  private readonly sessionsQuery;

  constructor(@Inject(BROWSING_DATABASE) database: Database) {
    this.sessionsQuery = database
      .select(getTableColumns(eventSessions))
      .from(eventSessions)
      .innerJoin(events, eq(events.id, eventSessions.eventId))
      .innerJoin(venues, eq(venues.id, events.venueId))
      .where(
        and(
          createOptionalFilter(eventSessions.eventId, "eventId"),
          createOptionalFilter(events.kind, "kind"),
          gte(eventSessions.startsAt, sql.placeholder("start")),
          lt(eventSessions.startsAt, sql.placeholder("end")),
          gt(eventSessions.endsAt, sql.placeholder("now")),
          isNull(eventSessions.cancelledAt),
          isNull(events.archivedAt),
          isNull(venues.archivedAt),
        ),
      )
      .orderBy(eventSessions.startsAt, eventSessions.id)
      .prepare("list_event_sessions");
  }

  listSessions(query: EventSessionsQuery, now: Date): Promise<EventSessionRow[]> {
    const { eventId = null, kind = null } = query;
    return this.sessionsQuery.execute({ ...toInstantRange(query), eventId, kind, now });
  }
}
