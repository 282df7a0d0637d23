import { Inject, Injectable } from "@nestjs/common";
import { and, count, eq, gte, isNull, lt, type SQL, sql } from "drizzle-orm";
import { countDaysBetween } from "../common/istanbul-time.js";
import type { Database } from "../database/database.js";
import { BROWSING_DATABASE } from "../database/database.module.js";
import { createOptionalFilter } from "../database/optional-filter.js";
import { roomNights, type RoomTypeRow, roomTypes } from "../database/schema/rooms.js";
import { venues } from "../database/schema/venues.js";
import type { StayDates } from "./stay-dates.js";

/** Both arrays have one item per night of the stay, in date order. */
export interface RoomTypeInventory {
  roomType: RoomTypeRow;
  datedRates: (string | null)[];
  remainingCapacities: number[];
}

@Injectable()
export class RoomAvailabilityRepository {
  private readonly inventoryQuery;

  constructor(@Inject(BROWSING_DATABASE) database: Database) {
    this.inventoryQuery = database
      .select({
        roomType: roomTypes,
        // The cast keeps the rate exact: a JSON number would be parsed as a float.
        datedRates: aggregateNights<string | null>(sql`${roomNights.rate}::text`),
        remainingCapacities: aggregateNights<number>(
          sql`${roomNights.capacity} - ${roomNights.bookedCount}`,
        ),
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
      .having(eq(count(), sql.placeholder("nightCount")))
      .orderBy(roomTypes.id)
      .prepare("list_room_inventory");
  }

  /** The bookable room types that fit `guests` and are open on every night of the stay. */
  listInventory(
    { checkIn, checkOut }: StayDates,
    guests: number,
    venueId: string | null = null,
  ): Promise<RoomTypeInventory[]> {
    const nightCount = countDaysBetween(checkIn, checkOut);
    return this.inventoryQuery.execute({ checkIn, checkOut, nightCount, guests, venueId });
  }
}

function aggregateNights<Value>(value: SQL): SQL<Value[]> {
  return sql`json_agg(${value} order by ${roomNights.date})`;
}
