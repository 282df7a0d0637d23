import type { Locale } from "../database/schema/columns.js";
import type { RoomTypeRow } from "../database/schema/rooms.js";
import type { Meal } from "../database/schema/tables.js";
import type { VenueRow } from "../database/schema/venues.js";
import { toPhoto } from "../photos/photo.mapper.js";
import { toRoomType } from "../rooms/room-type.mapper.js";
import type { HotelDetails, Venue } from "./venues.schemas.js";

interface VenueWithRelations extends VenueRow {
  meals: Meal[];
  /** In ascending order of `nightlyRate`. */
  roomTypes: RoomTypeRow[];
  lowestRate: string | null;
}

export function toVenue(row: VenueWithRelations, locale: Locale): Venue {
  return {
    id: row.id,
    type: row.type,
    name: row.name[locale],
    description: row.description[locale],
    news: row.news?.[locale] ?? null,
    category: row.category,
    cuisine: row.cuisine,
    features: row.features,
    priceLevel: row.priceLevel,
    photos: row.photos.map(toPhoto),
    lat: row.lat,
    lon: row.lon,
    level: row.level,
    locationName: row.locationName[locale],
    mapNodeId: row.mapNodeId,
    phone: row.phone,
    email: row.email,
    openingHours: row.openingHours,
    openingExceptions: row.openingExceptions.map(exception => ({
      ...exception,
      label: exception.label[locale],
    })),
    bookable: row.bookable,
    featured: row.featured,
    ageMin: row.ageMin,
    ageMax: row.ageMax,
    meals: row.meals,
    hotel: row.type === "hotel" ? toHotelDetails(row, locale) : null,
    residence: row.residence && {
      ...row.residence,
      features: row.residence.features.map(feature => feature[locale]),
    },
  };
}

function toHotelDetails(row: VenueWithRelations, locale: Locale): HotelDetails {
  return {
    checkInTime: row.checkInTime,
    checkOutTime: row.checkOutTime,
    lowestRate: row.lowestRate,
    roomTypes: row.roomTypes.map(roomType => toRoomType(roomType, locale)),
  };
}
