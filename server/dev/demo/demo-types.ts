import type { amenities } from "../../src/database/schema/amenities.js";
import type { articles } from "../../src/database/schema/articles.js";
import type { LocalizedText } from "../../src/database/schema/columns.js";
import type { events } from "../../src/database/schema/events.js";
import type { roomTypes } from "../../src/database/schema/rooms.js";
import type { staffMembers } from "../../src/database/schema/staff.js";
import type { tableSchedules } from "../../src/database/schema/tables.js";
import type { OpeningPeriod, venues } from "../../src/database/schema/venues.js";
import type { amenityLocations, DemoLocation, venueLocations } from "../site-map/locations.js";

// Each type is a table's row without what the seed supplies: ids, positions and calendar dates.

export type VenueKey = keyof typeof venueLocations;
export type ProgrammeKey = "artFair" | "regatta" | "wellnessWeek" | "games";

interface Illustrated {
  /** Files in dev/photos, without the extension. The first is the cover. */
  photoNames: string[];
}

export interface Holiday {
  label: LocalizedText;
  getDate: (today: string) => string;
}

export type DemoTableSchedule = Omit<typeof tableSchedules.$inferInsert, "venueId">;

type VenueColumns = Omit<typeof venues.$inferInsert, keyof DemoLocation | "phone" | "email">;

export interface DemoVenue extends VenueColumns, Illustrated {
  key: VenueKey;
  holidayHours?: { holiday: Holiday; periods: OpeningPeriod[] }[];
  tableSchedules?: DemoTableSchedule[];
}

export interface DemoRoomType extends Omit<typeof roomTypes.$inferInsert, "venueId">, Illustrated {
  venueKey: VenueKey;
  roomCount: number;
  /** For Friday and Saturday nights. */
  weekendRate: string;
}

export interface DemoProgramme extends Illustrated {
  key: ProgrammeKey;
  /** Days from the seed date; both are inclusive. */
  firstDayOffset: number;
  lastDayOffset: number;
  title: LocalizedText;
  description: LocalizedText;
}

export interface DemoEvent extends Omit<typeof events.$inferInsert, "venueId">, Illustrated {
  venueKey: VenueKey;
  /** Limits the sessions to the programme's dates. */
  programmeKey?: ProgrammeKey;
  timetable: { weekdays: number[]; times: string[] }[];
  durationMinutes: number;
  capacity: number;
  /** The capacity left in the first sessions from tomorrow on. Demo bookings take the rest. */
  remainingCapacities?: number[];
}

export interface DemoAmenity extends Omit<typeof amenities.$inferInsert, keyof DemoLocation> {
  key: keyof typeof amenityLocations;
}

export type DemoArticle = typeof articles.$inferInsert & Illustrated;

export type DemoStaffMember = typeof staffMembers.$inferInsert & { venueKeys: VenueKey[] };
