import type { BoatType, StaffEvent, StaffPhoto, UpdateEventRequest } from "@meltem/api-client";
import type { AgeRangeValues } from "@/forms/AgeRangeFields";
import { EMPTY_TEXT } from "@/forms/localizedText";
import type { NumberValue } from "@/forms/ParsedInputs";
import { addPhotoIds } from "@/forms/photos/photoFiles";

/** The fields whose inputs hold something other than what the request takes. */
interface ConvertedValues extends AgeRangeValues {
  venueId: string | null;
  boat: { type: BoatType; boardingMinutes: NumberValue; stepFreeBoarding: boolean };
  photos: StaffPhoto[];
}

export type EventValues = ConvertedValues &
  Omit<UpdateEventRequest, keyof ConvertedValues | "photoIds">;

export const EMPTY_EVENT: EventValues = {
  kind: "event",
  venueId: null,
  category: null,
  programmeId: null,
  title: EMPTY_TEXT,
  description: EMPTY_TEXT,
  boat: { type: "trip", boardingMinutes: 15, stepFreeBoarding: false },
  priceNote: EMPTY_TEXT,
  items: [],
  ageMin: null,
  ageMax: null,
  photos: [],
  version: 0,
};

export function toEventValues(event: StaffEvent): EventValues {
  return { ...event, boat: event.boat ?? EMPTY_EVENT.boat };
}

/** Resets the fields that the form hides for the chosen kind. */
export function toEventRequest(values: EventValues): unknown {
  return {
    ...addPhotoIds(values),
    // The generated schema allows null for every kind, but reports an empty string as missing.
    category: values.kind === "event" ? (values.category ?? "") : null,
    boat: values.kind === "boat" ? values.boat : null,
  };
}
