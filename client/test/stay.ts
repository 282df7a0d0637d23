import { createRoomNights } from "@dev/mock-server/factories/availability";
import { createHotel, createRoomType } from "@dev/mock-server/factories/catalogue";
import type { RoomType, Venue } from "@meltem/api-client";
import { pressButton } from "./interactions";

/** Friday to Sunday. */
export const STAY_QUERY = "checkIn=2027-06-18&checkOut=2027-06-20";

/** A hotel with one free room of each type on every night from June to November 2027. */
export function createHotelFixture(
  roomTypeOverrides: Partial<RoomType>[] = [{}],
  hotelOverrides: Partial<Venue> = {},
) {
  const roomTypes = roomTypeOverrides.map(overrides => createRoomType(overrides));
  const hotel = createHotel({ roomTypes, ...hotelOverrides });
  const roomNights = roomTypes.flatMap(roomType => createRoomNights(roomType, "2027-06-01", 183));
  return { hotel, roomTypes, roomType: roomTypes[0], state: { venues: [hotel], roomNights } };
}

/** In the open dates sheet. Both dates are accessible names, such as "18 June 2027". */
export async function applyStayDates(checkIn: string, checkOut: string) {
  await pressButton(checkIn);
  await pressButton(checkOut);
  await pressButton(/^Select \d+ night/);
}
