import { addDaysToDate, getWeekday, listDates } from "../../src/common/istanbul-time.js";
import { getOnlyRow } from "../../src/database/database.js";
import { roomNights, roomTypes } from "../../src/database/schema/rooms.js";
import { DEMO_ROOM_TYPES } from "../demo/room-types.js";
import { FRIDAY_AND_SATURDAY } from "../demo/schedules.js";
import { getPhotos, getVenueId, type SeedContext } from "./seed-context.js";

/** 18 months, as the console proposes for a new room type. */
const INVENTORY_DAYS = 548;

export async function seedRooms(context: SeedContext): Promise<void> {
  const { transaction, today } = context;
  const dates = listDates(today, addDaysToDate(today, INVENTORY_DAYS));

  for (const { venueKey, photoNames, roomCount, weekendRate, ...columns } of DEMO_ROOM_TYPES) {
    const values = {
      ...columns,
      venueId: getVenueId(context, venueKey),
      photos: getPhotos(context, photoNames),
    };
    const roomType = getOnlyRow(await transaction.insert(roomTypes).values(values).returning());
    await transaction.insert(roomNights).values(
      dates.map(date => ({
        roomTypeId: roomType.id,
        date,
        capacity: roomCount,
        rate: FRIDAY_AND_SATURDAY.includes(getWeekday(date)) ? weekendRate : null,
      })),
    );
  }
}
