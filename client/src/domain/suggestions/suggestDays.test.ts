import { createTableBooking } from "@dev/mock-server/factories/bookings";
import {
  createFamilyCatalogue,
  createFamilyVenue,
  createLunchSlot,
  createSuggestionInput,
} from "@test/familyCatalogue";
import { createBookingItem } from "../plan/items";
import { getMinuteOfDay } from "../time";
import { createPlanner } from "./planner";
import { getStopName } from "./stopTypes";
import { suggestDays } from "./suggestDays";

function listStopNames(input) {
  return suggestDays(createPlanner(input)).map(day => day.stops.map(getStopName));
}

test("a family gets a workshop, lunch, play and a boat, then two other days", () => {
  const catalogue = createFamilyCatalogue();
  catalogue.venues.push(createFamilyVenue("Gelato", { type: "cafe", category: ["desserts"] }));

  expect(listStopNames(createSuggestionInput(catalogue))).toEqual([
    ["Pottery", "Pizzeria", "Pirates", "Cruise", "Gelato"],
    ["Baking", "Grill", "Gelato"],
    ["Bistro", "Gelato"],
  ]);
});

test("lunch is at the free time nearest to 12:30", () => {
  const catalogue = createFamilyCatalogue();
  const restaurant = catalogue.venues.at(-1);
  catalogue.tableSlots = ["11:30", "13:30", "13:00", "15:00"].map(time =>
    createLunchSlot(restaurant, time),
  );

  const [{ stops }] = suggestDays(createPlanner(createSuggestionInput(catalogue)));

  expect(stops.find(stop => stop.meal).startMinute).toBe(getMinuteOfDay("13:00"));
});

test("an existing lunch booking is the day's only lunch", () => {
  const input = createSuggestionInput();
  const restaurant = input.venues.at(-1);
  const booking = createTableBooking(restaurant, createLunchSlot(restaurant, "11:00"));

  const [firstDay] = listStopNames({ ...input, existingItems: [createBookingItem(booking)] });

  expect(firstDay).toEqual(["Pirates", "Cruise"]);
});

test("adults alone get nothing that is for children", () => {
  const input = createSuggestionInput(createFamilyCatalogue(), { childAges: [] });

  expect(listStopNames(input)).toEqual([["Pizzeria", "Cruise"]]);
});

test("a workshop is booked for the older child while the baby stays with the adults", () => {
  const input = createSuggestionInput(createFamilyCatalogue(), { childAges: [1, 6] });

  const [{ stops }] = suggestDays(createPlanner(input));

  expect(stops[0]).toMatchObject({
    event: { title: "Pottery" },
    request: { guests: 1, children: 1, childAges: [6] },
  });
});

test("a baby alone gets no workshop", () => {
  const input = createSuggestionInput(createFamilyCatalogue(), { childAges: [1] });

  expect(listStopNames(input)).toEqual([["Pizzeria", "Cruise"]]);
});

test("a one-way sea transfer is not suggested", () => {
  const input = createSuggestionInput();
  input.events.at(-1).boat.type = "transfer";

  expect(listStopNames(input).flat()).not.toContain("Cruise");
});

test.each([
  [false, 2],
  [true, 0],
])("without a map, stepFree %p gives %i days", (stepFree, expectedCount) => {
  const findWalk = () => ({ status: "unknown" });

  const days = listStopNames({ ...createSuggestionInput(undefined, { stepFree }), findWalk });

  expect(days).toHaveLength(expectedCount);
});
