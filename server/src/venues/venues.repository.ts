import { Inject, Injectable } from "@nestjs/common";
import { isNull } from "drizzle-orm";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { type RoomTypeRow, roomTypes } from "../database/schema/rooms.js";
import { type Meal, tableSchedules } from "../database/schema/tables.js";
import { type VenueRow, venues } from "../database/schema/venues.js";

@Injectable()
export class VenuesRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  listActiveVenues(): Promise<VenueRow[]> {
    return this.database
      .select()
      .from(venues)
      .where(isNull(venues.archivedAt))
      .orderBy(venues.createdAt, venues.id);
  }

  listActiveRoomTypes(): Promise<RoomTypeRow[]> {
    return this.database
      .select()
      .from(roomTypes)
      .where(isNull(roomTypes.archivedAt))
      .orderBy(roomTypes.nightlyRate, roomTypes.id);
  }

  /** Sorted as the enum is declared: from breakfast to dinner. */
  listScheduledMeals(): Promise<{ venueId: string; meal: Meal }[]> {
    return this.database
      .selectDistinct({ venueId: tableSchedules.venueId, meal: tableSchedules.meal })
      .from(tableSchedules)
      .orderBy(tableSchedules.meal);
  }
}
