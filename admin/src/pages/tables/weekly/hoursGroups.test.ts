import { expect, it } from "vitest";
import { DEFAULT_HOURS, type WeeklyEntry } from "../mealHours";
import {
  addDefaultMeals,
  assignWeekdays,
  groupMealHours,
  listClosedWeekdays,
  replaceMealHours,
} from "./hoursGroups";

const hours = DEFAULT_HOURS.dinner;
const lateHours = { ...hours, lastTime: "00:30" };

function createEntry(overrides: Partial<WeeklyEntry>): WeeklyEntry {
  return { weekday: 1, meal: "dinner", hours: { ...hours }, ...overrides };
}

it("groups the weekdays that have equal hours, from Monday", () => {
  const weekly = [
    createEntry({ weekday: 0 }),
    createEntry({ weekday: 5, hours: lateHours }),
    createEntry({ weekday: 1 }),
    createEntry({ weekday: 2, meal: "lunch" }),
  ];

  expect(groupMealHours(weekly, "dinner")).toEqual([
    { weekdays: [1, 0], hours },
    { weekdays: [5], hours: lateHours },
  ]);
});

it("closes a meal on the weekdays that no group has", () => {
  const weekly = [createEntry({ weekday: 1 }), createEntry({ weekday: 2 })];

  const result = replaceMealHours(weekly, "dinner", [{ weekdays: [2], hours: lateHours }]);

  expect(result).toEqual([createEntry({ weekday: 2, hours: lateHours })]);
});

it("keeps the other meals when one is removed", () => {
  const lunch = createEntry({ meal: "lunch" });

  expect(replaceMealHours([lunch, createEntry({})], "dinner", [])).toEqual([lunch]);
});

it("adds a meal with its default hours and the given capacity", () => {
  const weekly = addDefaultMeals([], { meals: ["dinner"], weekdays: [1], capacity: 30 });

  expect(weekly).toEqual([createEntry({ hours: { ...hours, capacity: 30 } })]);
});

it("does not replace a scheduled meal with the default hours", () => {
  const weekly = [createEntry({ hours: lateHours })];

  expect(addDefaultMeals(weekly, { meals: ["dinner"], weekdays: [1, 2], capacity: 30 })).toEqual(
    weekly,
  );
});

it("moves a weekday out of its previous group", () => {
  const targetGroup = { weekdays: [6], hours: lateHours };

  const groups = assignWeekdays([{ weekdays: [4, 5], hours }, targetGroup], targetGroup, [5, 6]);

  expect(groups.map(group => group.weekdays)).toEqual([[4], [5, 6]]);
});

it("lists the weekdays that no group has", () => {
  expect(listClosedWeekdays([{ weekdays: [2, 3, 4] }, { weekdays: [5, 6] }])).toEqual([1, 0]);
});
