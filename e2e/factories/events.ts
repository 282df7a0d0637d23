import * as api from "@meltem/api-client";
import { VISIT_DATE } from "../support/dates";
import { getFirstItem } from "../support/getFirstItem";
import type { StaffSession } from "../support/sessions";
import { createLocalizedText, createVenue } from "./venues";

interface SessionOptions {
  startTime?: string;
  capacity?: number;
  event?: Partial<api.CreateEventRequest>;
  venue?: Partial<api.CreateVenueRequest>;
}

export const BOAT_TRIP: Partial<api.CreateEventRequest> = {
  kind: "boat",
  category: null,
  boat: { type: "trip", boardingMinutes: 15, stepFreeBoarding: true },
};

/** Creates an event, by default a concert, at its own venue and for one hour on `VISIT_DATE`. */
export async function createEventWithSession(
  staff: StaffSession,
  title: string,
  { startTime = "21:00", capacity = 10, ...overrides }: SessionOptions = {},
): Promise<api.StaffEventSession> {
  const venue = await createVenue(staff, "Old Pier", {
    type: "attraction",
    bookable: false,
    ...overrides.venue,
  });
  const { data: event } = await api.createEvent({
    ...staff,
    body: {
      kind: "event",
      venueId: venue.id,
      category: "concert",
      programmeId: null,
      title: createLocalizedText(title),
      description: createLocalizedText("An hour by the sea."),
      boat: null,
      priceNote: createLocalizedText("₺500 a person"),
      items: [],
      ageMin: null,
      ageMax: null,
      photoIds: [],
      ...overrides.event,
    },
  });
  const { data } = await api.createEventSessions({
    ...staff,
    body: {
      eventId: event.id,
      startDate: VISIT_DATE,
      endDate: VISIT_DATE,
      startTimes: [startTime],
      durationMinutes: 60,
      capacity,
    },
  });
  return getFirstItem(data.sessions);
}
