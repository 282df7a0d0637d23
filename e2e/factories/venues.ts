import * as api from "@meltem/api-client";
import type { StaffSession } from "../support/sessions";
import { QUAY_LOCATION } from "./siteMap";

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

type VenueOverrides = Partial<api.CreateVenueRequest>;

export function createLocalizedText(text: string): Record<api.Locale, string> {
  return { en: text, tr: text };
}

/** By default a step-free, child-friendly restaurant on the quay, open daily from 10:00 to 02:00. */
export async function createVenue(
  staff: StaffSession,
  name: string,
  overrides: VenueOverrides = {},
): Promise<api.StaffVenue> {
  const body: api.CreateVenueRequest = {
    type: "restaurant",
    name: createLocalizedText(name),
    description: createLocalizedText("By the water."),
    news: null,
    category: [],
    cuisine: [],
    features: ["stepFree", "childFriendly"],
    priceLevel: null,
    featured: false,
    bookable: true,
    checkInTime: "15:00",
    checkOutTime: "12:00",
    ageMin: null,
    ageMax: null,
    residence: null,
    phone: "+902523130000",
    email: "venue@example.com",
    openingHours: WEEKDAYS.map(weekday => ({
      weekday,
      opens: "10:00",
      closes: "02:00",
      closesNextDay: true,
    })),
    openingExceptions: [],
    ...QUAY_LOCATION,
    locationName: createLocalizedText("West Quay"),
    photoIds: [],
    ...overrides,
  };
  return (await api.createVenue({ ...staff, body })).data;
}

export function createResidence(staff: StaffSession): Promise<api.StaffVenue> {
  return createVenue(staff, "Cape Villas", {
    type: "residence",
    bookable: false,
    residence: { sizeM2: 180, bedrooms: 3, bathrooms: 2, features: [] },
  });
}
