import type { HotelDetails, RoomAmenity, RoomType, Venue } from "@meltem/api-client";

export const MIN_COMPARED_ROOMS = 2;
export const MAX_COMPARED_ROOMS = 3;

export function listRoomTypes(venues: Venue[]): RoomType[] {
  return venues.flatMap(venue => venue.hotel?.roomTypes ?? []);
}

export type HotelRoomType = { roomType: RoomType; venue: Venue; hotel: HotelDetails };

export function findRoomType(venues: Venue[], roomTypeId: string): HotelRoomType | null {
  for (const venue of venues) {
    const roomType = venue.hotel?.roomTypes.find(({ id }) => id === roomTypeId);
    if (venue.hotel && roomType) return { roomType, venue, hotel: venue.hotel };
  }
  return null;
}

/** Every amenity of `roomTypes`. Those that tell the room types apart come first. */
export function listComparedAmenities(roomTypes: RoomType[]): RoomAmenity[] {
  const amenities = [...new Set(roomTypes.flatMap(roomType => roomType.amenities))];
  const isShared = (amenity: RoomAmenity): boolean =>
    roomTypes.every(roomType => roomType.amenities.includes(amenity));
  return [...amenities.filter(amenity => !isShared(amenity)), ...amenities.filter(isShared)];
}
