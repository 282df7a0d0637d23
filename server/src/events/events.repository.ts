import { Inject, Injectable } from "@nestjs/common";
import { and, eq, getTableColumns, isNull } from "drizzle-orm";
import type { Database } from "../database/database.js";
import { BROWSING_DATABASE } from "../database/database.module.js";
import type { LocalizedText } from "../database/schema/columns.js";
import { type EventRow, events, programmes } from "../database/schema/events.js";
import { venues } from "../database/schema/venues.js";

export interface EventWithProgramme extends EventRow {
  programmeTitle: LocalizedText | null;
}

@Injectable()
export class EventsRepository {
  constructor(@Inject(BROWSING_DATABASE) private readonly database: Database) {}

  /** Archiving a venue also hides its events. */
  listActiveEvents(): Promise<EventWithProgramme[]> {
    return this.database
      .select({ ...getTableColumns(events), programmeTitle: programmes.title })
      .from(events)
      .innerJoin(venues, eq(venues.id, events.venueId))
      .leftJoin(programmes, eq(programmes.id, events.programmeId))
      .where(and(isNull(events.archivedAt), isNull(venues.archivedAt)))
      .orderBy(events.createdAt, events.id);
  }
}
