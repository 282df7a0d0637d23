import * as api from "@meltem/api-client";
import { addDays, VISIT_DATE } from "../support/dates";
import { getFirstItem } from "../support/getFirstItem";
import type { StaffSession } from "../support/sessions";
import { createLocalizedText, createVenue } from "./venues";

/** Friday to Sunday. */
export const STAY_DATES = { checkIn: addDays(VISIT_DATE, -1), checkOut: addDays(VISIT_DATE, 1) };

/** Creates Meltem Palas with one Waterfront Room, free on `STAY_DATES` at ₺6,000 a night. */
export async function createHotelWithRoom(staff: StaffSession): Promise<api.StaffRoomType> {
  const hotel = await createVenue(staff, "Meltem Palas", { type: "hotel" });
  const { data: roomType } = await api.createRoomType({
    ...staff,
    body: {
      venueId: hotel.id,
      kind: "room",
      name: createLocalizedText("Waterfront Room"),
      description: createLocalizedText("A balcony over the marina."),
      view: createLocalizedText("Sea view"),
      maxGuests: 2,
      sizeM2: 32,
      nightlyRate: "6000.00",
      amenities: [],
      photoIds: [],
    },
  });
  await updateInventory(staff, roomType, {
    startDate: STAY_DATES.checkIn,
    endDate: VISIT_DATE,
    capacity: 1,
  });
  return roomType;
}

export async function updateInventory(
  staff: StaffSession,
  { id: roomTypeId, venueId }: api.StaffRoomType,
  change: Omit<api.UpdateRoomInventoryRequest, "version">,
): Promise<void> {
  const query = { venueId, startDate: change.startDate, endDate: change.endDate };
  const { version } = getFirstItem((await api.listRoomInventory({ ...staff, query })).data);
  await api.updateRoomInventory({ ...staff, path: { roomTypeId }, body: { ...change, version } });
}
