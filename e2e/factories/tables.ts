import * as api from "@meltem/api-client";
import { type LocalDateTime, VISIT_DATE } from "../support/dates";
import { getFirstItem } from "../support/getFirstItem";
import type { StaffSession } from "../support/sessions";
import { createVenue, WEEKDAYS } from "./venues";

interface SlotOptions extends Partial<LocalDateTime> {
  /** Adds a slot every half hour until this time. */
  lastTime?: string;
  capacity?: number;
}

/** Gives `venue` a daily lunch schedule, and returns its slot at `date` and `time`. */
async function createTableSlot(
  staff: StaffSession,
  venue: api.StaffVenue,
  { date = VISIT_DATE, time = "12:30", lastTime = time, capacity = 10 }: SlotOptions = {},
): Promise<api.TableSlot> {
  const hours = { firstTime: time, lastTime, intervalMinutes: 30, durationMinutes: 60, capacity };
  const weekly = WEEKDAYS.map(weekday => ({ weekday, meal: "lunch" as const, hours }));
  const venueId = venue.id;
  await api.saveTableSchedule({
    ...staff,
    path: { venueId },
    body: { weekly, exceptions: [], version: 0 },
  });
  const { data } = await api.listTableSlots({ ...staff, query: { venueId, date, partySize: 1 } });
  return getFirstItem(data);
}

/** Creates İskele Balık. */
export async function createRestaurantWithSlot(
  staff: StaffSession,
  options?: SlotOptions,
): Promise<api.TableSlot> {
  return createTableSlot(staff, await createVenue(staff, "İskele Balık"), options);
}
