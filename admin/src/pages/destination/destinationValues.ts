import type { SaveDestinationRequest, StaffDestination } from "@meltem/api-client";
import { formatPhoneNumber } from "@/domain/phone";
import { EMPTY_TEXT } from "@/forms/localizedText";
import type { PositionValues } from "@/forms/location/LocationPicker";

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
  if (!details) return { ...EMPTY_DETAILS, version };
  return { ...details, phone: formatPhoneNumber(details.phone), version };
}
