import type { VenueRow } from "../../src/database/schema/venues.js";
import { DEMO_EVENTS, DEMO_VENUES } from "./catalogue.js";
import type { DemoStaffMember, VenueKey } from "./demo-types.js";

export const DEMO_STAFF: DemoStaffMember[] = [
  {
    email: "admin@meltem.example",
    name: "Defne Aksoy",
    role: "administrator",
    locale: "en",
    venueKeys: [],
  },
  {
    email: "hotel@meltem.example",
    name: "Kerem Yalçın",
    role: "manager",
    locale: "en",
    venueKeys: listVenueKeys("hotel"),
  },
  {
    email: "restaurant@meltem.example",
    name: "Selin Karaca",
    role: "manager",
    locale: "en",
    venueKeys: listVenueKeys("restaurant"),
  },
  {
    email: "door@meltem.example",
    name: "Emre Tunç",
    role: "door",
    locale: "en",
    venueKeys: [...new Set(DEMO_EVENTS.map(event => event.venueKey))],
  },
];

function listVenueKeys(type: VenueRow["type"]): VenueKey[] {
  return DEMO_VENUES.filter(venue => venue.type === type).map(venue => venue.key);
}
