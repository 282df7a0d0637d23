import { createTableSlot } from "@dev/mock-server/factories/availability";
import { createVenue } from "@dev/mock-server/factories/catalogue";
import { createInstant } from "../time";
import { groupNearestSlots, sortByAvailability } from "./tableSearch";

const DATE = "2027-06-12";

function createSlots(venueId: string, times: string[]) {
  return times.map(time => createTableSlot({ venueId, date: DATE, time }));
}

function listNearestTimes(times: string[], targetTime: string) {
  const slotsByVenueId = groupNearestSlots(
    createSlots("venue", times),
    createInstant(DATE, targetTime),
  );
  return slotsByVenueId.get("venue")?.map(slot => slot.time);
}

test("a venue keeps the four slots nearest to the target, in time order", () => {
  const times = ["12:00", "18:00", "19:00", "19:30", "20:30", "21:00", "23:00"];

  expect(listNearestTimes(times, "20:00")).toEqual(["19:00", "19:30", "20:30", "21:00"]);
});

test("a slot after midnight sorts last", () => {
  expect(listNearestTimes(["00:30", "23:30"], "09:00")).toEqual(["23:30", "00:30"]);
});

test("venues are ordered by their nearest table, then walk-ins, then full restaurants", () => {
  const full = createVenue();
  const cafe = createVenue({ type: "cafe" });
  const later = createVenue();
  const sooner = createVenue();
  const slots = [...createSlots(later.id, ["21:00"]), ...createSlots(sooner.id, ["19:00"])];
  const target = createInstant(DATE, "18:00");

  const venues = sortByAvailability(
    [full, cafe, later, sooner],
    groupNearestSlots(slots, target),
    target,
  );

  expect(venues).toEqual([sooner, later, cafe, full]);
});
