import type { StaffRole, VenueType } from "@meltem/api-client";
import { expect, it } from "vitest";
import { listSidebarGroups, SECTION_GROUPS } from "./sections";

function listSectionNames(role: StaffRole, type: VenueType) {
  const venues = [{ id: "venue", name: "Venue", type, isArchived: false }];
  return listSidebarGroups({ role, venues }).map(group => group.sections.map(({ name }) => name));
}

it("shows door staff only check-in", () => {
  expect(listSectionNames("door", "hotel")).toEqual([["checkIn"]]);
});

it("shows a manager the sections for their type of venue", () => {
  expect(listSectionNames("manager", "restaurant")).toEqual([
    ["today", "bookings", "checkIn"],
    ["tables", "sessions"],
    ["venues", "events"],
  ]);
});

it("shows an administrator every section, even before the first venue exists", () => {
  expect(listSidebarGroups({ role: "administrator", venues: [] })).toEqual(SECTION_GROUPS);
});
