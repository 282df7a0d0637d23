import { createEvent, createVenue } from "@dev/mock-server/factories/catalogue";
import { createBoat, createKidsEvent, createPackage } from "@dev/mock-server/factories/events";
import { createI18n } from "@/core/i18n";
import { formatAgeRange, formatAges, formatEventType } from "./eventLabels";

const { t } = createI18n("en");

test.each([
  [4, 9, "Ages 4–9"],
  [0, 3, "Ages 0–3"],
  [12, null, "Ages 12+"],
  [null, 6, "Up to age 6"],
  [5, 5, "Age 5"],
  [null, null, undefined],
])("the age range from %s to %s reads %s", (ageMin, ageMax, expected) => {
  expect(formatAgeRange({ ageMin, ageMax }, t)).toBe(expected);
});

test.each([
  ["Music", createEvent(), []],
  ["Workshop", createKidsEvent(), ["workshop"]],
  ["Play session", createKidsEvent(), ["play"]],
  ["Family package", createPackage(), ["play"]],
  ["Boat trip", createBoat(), []],
])("names the type %s", (expected, event, category) => {
  expect(formatEventType(event, createVenue({ category }), t)).toBe(expected);
});

test.each([
  [[4], "4 yaş"],
  [[4, 9], "4 ve 9 yaş"],
  [[4, 0], "4 ve <1 yaş"],
  [[2, 4, 12], "2, 4 ve 12 yaş"],
])("in Turkish, the ages %j read %s", (ages, expected) => {
  expect(formatAges(ages, createI18n("tr").t)).toBe(expected);
});
