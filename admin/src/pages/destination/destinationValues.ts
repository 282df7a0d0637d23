import type { SaveDestinationRequest, StaffDestination } from "@meltem/api-client";
import type { PositionValues } from "@/forms/location/LocationPicker";
import { EMPTY_TEXT } from "@/forms/values";

export type DestinationValues = PositionValues & Omit<SaveDestinationRequest, "lat" | "lon">;

const EMPTY_DETAILS = {
  name: EMPTY_TEXT,
  address: "",
  phone: "",
  email: "",
  lat: null,
  lon: null,
  arrivalOptions: [],
  origins: [],
};

export function toDestinationValues({ details, version }: StaffDestination): DestinationValues {
  return { ...(details ?? EMPTY_DETAILS), version };
}
