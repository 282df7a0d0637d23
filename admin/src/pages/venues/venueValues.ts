import type { StaffPhoto, StaffVenue, UpdateVenueRequest, VenueType } from "@meltem/api-client";
import { formatPhoneNumber } from "@/domain/phone";
import { EMPTY_TEXT, type LocalizedText, toOptionalText } from "@/forms/localizedText";
import type { NumberValue } from "@/forms/ParsedInputs";
import { addPhotoIds } from "@/forms/photos/photoFiles";
import { addClosesNextDay, type Period, type WeeklyPeriod } from "./hours/periods";

export const BOOKABLE_TYPES: VenueType[] = ["hotel", "restaurant", "family"];
export const DINING_TYPES: VenueType[] = ["restaurant", "bar", "cafe"];

export interface ExceptionValues {
  date: string | null;
  label: LocalizedText;
  periods: Period[];
}

/** The fields whose inputs hold something other than what the request takes. */
interface ConvertedValues {
  news: LocalizedText;
  lat: NumberValue;
  lon: NumberValue;
  level: NumberValue;
  ageMin: NumberValue;
  ageMax: NumberValue;
  residence: {
    sizeM2: NumberValue;
    bedrooms: NumberValue;
    bathrooms: NumberValue;
    features: LocalizedText[];
  };
  openingHours: WeeklyPeriod[];
  openingExceptions: ExceptionValues[];
  photos: StaffPhoto[];
}

export type VenueValues = ConvertedValues &
  Omit<UpdateVenueRequest, keyof ConvertedValues | "photoIds">;

export const EMPTY_VENUE: VenueValues = {
  type: "restaurant",
  name: EMPTY_TEXT,
  description: EMPTY_TEXT,
  news: EMPTY_TEXT,
  category: [],
  cuisine: [],
  features: [],
  priceLevel: null,
  featured: false,
  bookable: true,
  checkInTime: "15:00",
  checkOutTime: "12:00",
  ageMin: null,
  ageMax: null,
  residence: { sizeM2: null, bedrooms: null, bathrooms: null, features: [] },
  phone: "",
  email: "",
  openingHours: [],
  openingExceptions: [],
  lat: null,
  lon: null,
  level: 0,
  locationName: EMPTY_TEXT,
  photos: [],
  version: 0,
};

export function toVenueValues(venue: StaffVenue): VenueValues {
  return {
    ...venue,
    phone: formatPhoneNumber(venue.phone),
    news: venue.news ?? EMPTY_TEXT,
    residence: venue.residence ?? EMPTY_VENUE.residence,
  };
}

/** Resets the fields that the form hides for the chosen type. */
export function toVenueRequest(values: VenueValues): unknown {
  const { type } = values;
  const { checkInTime, checkOutTime } = type === "hotel" ? values : EMPTY_VENUE;
  const { ageMin, ageMax } = type === "family" ? values : EMPTY_VENUE;
  return {
    ...addPhotoIds(values),
    news: toOptionalText(values.news),
    cuisine: DINING_TYPES.includes(type) ? values.cuisine : [],
    bookable: BOOKABLE_TYPES.includes(type) && values.bookable,
    residence: type === "residence" ? values.residence : null,
    checkInTime,
    checkOutTime,
    ageMin,
    ageMax,
    openingHours: values.openingHours.map(addClosesNextDay),
    openingExceptions: values.openingExceptions.map(exception => ({
      ...exception,
      periods: exception.periods.map(addClosesNextDay),
    })),
  };
}
