import { describe, expect, it } from "vitest";
import { DEMO_ARTICLES, DEMO_EVENTS, DEMO_VENUES } from "../../dev/demo/catalogue.js";
import type { DemoEvent, VenueKey } from "../../dev/demo/demo-types.js";
import { DEMO_PROGRAMMES } from "../../dev/demo/programmes.js";
import { DEMO_ROOM_TYPES } from "../../dev/demo/room-types.js";
import { EVERY_DAY } from "../../dev/demo/schedules.js";
import type { Meal } from "../../src/database/schema/tables.js";

const DAY_MINUTES = 24 * 60;
const WALK_AND_BOARDING_MINUTES = 30;

/** `start` and `end` are minutes from the midnight that starts `weekday`. */
interface Visit {
  venueKey: VenueKey;
  weekday: number;
  start: number;
  end: number;
}

function toMinutes(time: string, isNextDay = false) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) + (isNextDay ? DAY_MINUTES : 0);
}

function findVenue(key: VenueKey) {
  return DEMO_VENUES.find(venue => venue.key === key);
}

function isVenueOpen({ venueKey, weekday, start, end }: Visit) {
  return findVenue(venueKey)?.openingHours?.some(
    hours =>
      hours.weekday === weekday &&
      toMinutes(hours.opens) <= start &&
      end <= toMinutes(hours.closes, hours.closesNextDay),
  );
}

function listSessions({ venueKey, timetable, durationMinutes }: DemoEvent): Visit[] {
  return timetable.flatMap(({ weekdays, times }) =>
    weekdays.flatMap(weekday =>
      times.map(time => ({
        venueKey,
        weekday,
        start: toMinutes(time),
        end: toMinutes(time) + durationMinutes,
      })),
    ),
  );
}

/** The first and the last table of each scheduled meal. */
function listTables(): (Visit & { meal: Meal })[] {
  return DEMO_VENUES.flatMap(({ key, tableSchedules = [] }) =>
    tableSchedules.flatMap(({ meal, weekday, firstTime, lastTime, durationMinutes }) =>
      [toMinutes(firstTime), toMinutes(lastTime, lastTime < firstTime)].map(start => ({
        venueKey: key,
        meal,
        weekday,
        start,
        end: start + durationMinutes,
      })),
    ),
  );
}

function listSessionsForAges4To9(venueCategory: "workshop" | "play") {
  return DEMO_EVENTS.filter(
    ({ category, ageMin, ageMax, venueKey }) =>
      category === "kids" &&
      Number(ageMin) <= 4 &&
      Number(ageMax) >= 9 &&
      findVenue(venueKey)?.category?.includes(venueCategory),
  ).flatMap(listSessions);
}

/** When a day with one visit from each stage, in order, can end; Infinity if none fits. */
function getEarliestEnd(stages: Visit[][], weekday: number) {
  let end = 0;
  for (const visits of stages) {
    const earliestStart = end + WALK_AND_BOARDING_MINUTES;
    const reachable = visits.filter(
      visit => visit.weekday === weekday && visit.start >= earliestStart,
    );
    end = Math.min(...reachable.map(visit => visit.end));
  }
  return end;
}

describe("the demo catalogue", () => {
  it.each([
    { name: "venues and room types", items: [...DEMO_VENUES, ...DEMO_ROOM_TYPES] },
    { name: "events and articles", items: [...DEMO_EVENTS, ...DEMO_ARTICLES] },
    { name: "programmes", items: DEMO_PROGRAMMES },
  ])("repeats no cover among $name", ({ items }) => {
    const covers = items.map(item => item.photoNames[0]);

    expect(covers).toEqual([...new Set(covers)]);
  });

  it("keeps every table within its restaurant's opening hours", () => {
    expect(listTables().filter(table => !isVenueOpen(table))).toEqual([]);
  });

  it("keeps every session within its venue's opening hours", () => {
    expect(DEMO_EVENTS.flatMap(listSessions).filter(session => !isVenueOpen(session))).toEqual([]);
  });

  it.each(EVERY_DAY)(
    "fits a workshop, lunch, play and a step-free boat for ages 4 and 9 into weekday %i",
    weekday => {
      const stages = [
        listSessionsForAges4To9("workshop"),
        listTables().filter(table => table.meal === "lunch"),
        listSessionsForAges4To9("play"),
        DEMO_EVENTS.filter(({ boat }) => boat?.type === "trip" && boat.stepFreeBoarding).flatMap(
          listSessions,
        ),
      ];

      expect(getEarliestEnd(stages, weekday)).toBeLessThanOrEqual(toMinutes("17:00"));
    },
  );
});
