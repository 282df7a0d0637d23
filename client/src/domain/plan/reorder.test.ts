import { createVenue } from "@dev/mock-server/factories/catalogue";
import { createVisit, DEFAULT_PLAN_DATE } from "@dev/mock-server/factories/plan";
import { getIstanbulTime } from "../time";
import { moveItem } from "./reorder";

/** "A 10:00 11:00" is a flexible item. A name that starts with "Booked" is a fixed one. */
function parseItem(description: string) {
  const [name, start, end] = description.split(" ");
  const item = createVisit(createVenue({ name }), start, end);
  return name.startsWith("Booked") ? { ...item, venueId: null, bookingId: item.id } : item;
}

function reorderDay(descriptions: string[], fromIndex: number, toIndex: number) {
  const move = { date: DEFAULT_PLAN_DATE, fromIndex, toIndex, getWalkMinutes: () => 7 };
  return moveItem(descriptions.map(parseItem), move).map(
    item => `${item.title} ${getIstanbulTime(item.startTime)} ${getIstanbulTime(item.endTime)}`,
  );
}

test("flexible items exchange their starts and keep their durations", () => {
  expect(reorderDay(["A 10:00 11:00", "B 14:00 14:30"], 1, 0)).toEqual([
    "B 10:00 10:30",
    "A 14:00 15:00",
  ]);
});

test("a longer item delays the next by its walk, rounded up to five minutes", () => {
  expect(reorderDay(["A 10:00 10:30", "B 11:00 13:00"], 1, 0)).toEqual([
    "B 10:00 12:00",
    "A 12:10 12:40",
  ]);
});

test("an item moved before a booking ends in time to walk there", () => {
  expect(reorderDay(["Booked 12:00 13:00", "A 15:00 16:00"], 1, 0)).toEqual([
    "A 10:50 11:50",
    "Booked 12:00 13:00",
  ]);
});

test("an item moved after a booking delays only what it runs into", () => {
  const day = ["A 10:00 11:00", "Booked 12:00 13:00", "B 13:30 14:00", "C 17:00 18:00"];

  expect(reorderDay(day, 0, 1)).toEqual([
    "Booked 12:00 13:00",
    "A 13:10 14:10",
    "B 14:20 14:50",
    "C 17:00 18:00",
  ]);
});

test("earlier items make room for one moved before a booking", () => {
  expect(reorderDay(["A 10:30 11:30", "Booked 12:00 13:00", "B 15:00 16:00"], 2, 1)).toEqual([
    "A 09:40 10:40",
    "B 10:50 11:50",
    "Booked 12:00 13:00",
  ]);
});

test("an item too long for the gap between two bookings overlaps the second", () => {
  expect(reorderDay(["Booked1 11:00 12:00", "Booked2 12:30 13:30", "A 15:00 16:00"], 2, 1)).toEqual(
    ["Booked1 11:00 12:00", "A 12:00 13:00", "Booked2 12:30 13:30"],
  );
});

test("a booked item cannot be moved", () => {
  const day = ["A 10:00 11:00", "Booked 12:00 13:00"];

  expect(reorderDay(day, 1, 0)).toEqual(day);
});
