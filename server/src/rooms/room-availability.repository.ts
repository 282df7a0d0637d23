import { Inject, Injectable } from "@nestjs/common";
import { and, eq, gte, isNull, lt, sql } from "drizzle-orm";
import type { Database } from "../database/database.js";
import { BROWSING_DATABASE } from "../database/database.module.js";
import { createOptionalFilter } from "../database/optional-filter.js";
import { roomNights, type RoomTypeRow, roomTypes } from "../database/schema/rooms.js";
import { venues } from "../database/schema/venues.js";
import type { StayDates } from "./stay-dates.js";

interface NightInventory {
  date: string;
  rate: string | null;
  remainingCapacity: number;
}

export interface RoomTypeInventory {
  roomType: RoomTypeRow;
  /** In date order. A closed night is missing. */
  nights: NightInventory[];
}

@Injectable()
export class RoomAvailabilityRepository {
  private readonly inventoryQuery;

  constructor(@Inject(BROWSING_DATABASE) database: Database) {
    this.inventoryQuery = database
      .select({
        roomType: roomTypes,
        // The cast keeps the rate exact: a JSON number would be parsed as a float.
        nights: sql<NightInventory[]>`json_agg(
          json_build_object(
            'date', ${roomNights.date},
            'rate', ${roomNights.rate}::text,
            'remainingCapacity', ${roomNights.capacity} - ${roomNights.bookedCount}
          ) order by ${roomNights.date}
        )`,
      })
      .from(roomTypes)
      .innerJoin(venues, eq(venues.id, roomTypes.venueId))
      .innerJoin(roomNights, eq(roomNights.roomTypeId, roomTypes.id))
      .where(
        and(
          createOptionalFilter(roomTypes.venueId, "venueId"),
          eq(venues.bookable, true),
          isNull(venues.archivedAt),
          isNull(roomTypes.archivedAt),
          gte(roomTypes.maxGuests, sql.placeholder("guests")),
          gte(roomNights.date, sql.placeholder("checkIn")),
          lt(roomNights.date, sql.placeholder("checkOut")),
        ),
      )
      .groupBy(roomTypes.id)
      .orderBy(roomTypes.id)
      .prepare("list_room_inventory");
  }

  /** The bookable room types that fit `guests`, each with its nights during the stay. */
  listInventory(
    { checkIn, checkOut }: StayDates,
    guests: number,
    venueId: string | null = null,
  ): Promise<RoomTypeInventory[]> {
    return this.inventoryQuery.execute({ checkIn, checkOut, guests, venueId });
  }
}
