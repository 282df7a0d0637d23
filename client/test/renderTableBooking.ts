import { createTableSlot } from "@dev/mock-server/factories/availability";
import { createVenue } from "@dev/mock-server/factories/catalogue";
import type { TableSlot, Venue } from "@meltem/api-client";
import type { LaunchOptions } from "./launchApp";
import { renderApp } from "./renderApp";

interface TableBookingOptions extends LaunchOptions {
  venue?: Venue;
  /** By default one slot, on Saturday 12 June at 19:30. */
  slots?: Partial<TableSlot>[];
  /** The link's query string. */
  params?: string;
}

export async function renderTableBooking({
  venue = createVenue(),
  slots = [{}],
  params = "date=2027-06-12",
  state,
  ...options
}: TableBookingOptions = {}) {
  const tableSlots = slots.map(slot => createTableSlot({ venueId: venue.id, ...slot }));
  const app = await renderApp({
    path: `/venues/${venue.id}/table?${params}`,
    signedIn: true,
    state: { venues: [venue], tableSlots, ...state },
    ...options,
  });
  return { ...app, tableSlots };
}
