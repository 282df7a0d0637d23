import { addMinutes } from "date-fns/addMinutes";
import fc from "fast-check";
import {
  addDays,
  createInstant,
  getIstanbulTime,
  getMinutesBetween,
  getWeekday,
  listDates,
  MINUTES_PER_DAY,
} from "../time";
import {
  CLOSES_SOON_MINUTES,
  createOpenPredicate,
  getOpeningStatus,
  type OpeningSchedule,
} from "./openingHours";

const RUN_OPTIONS = { seed: 20270610, numRuns: 500 };
// The generated week includes 14 March, when New York changes its clocks.
const FIRST_DATE = "2027-03-10";
const START = createInstant(FIRST_DATE, "00:00");
const REFERENCE_DATES = listDates(addDays(FIRST_DATE, -1), 17);

// Times on a three-hour grid make adjoining, overlapping and 24-hour periods frequent.
const timeArbitrary = fc.nat(7).map(step => getIstanbulTime(addMinutes(START, step * 180)));
const periodArbitrary = fc
  .tuple(timeArbitrary, timeArbitrary)
  .map(([opens, closes]) => ({ opens, closes, closesNextDay: closes <= opens }));
const scheduleArbitrary = fc.record({
  openingHours: fc.array(
    fc.tuple(fc.nat(6), periodArbitrary).map(([weekday, period]) => ({ weekday, ...period })),
    { minLength: 1, maxLength: 14 },
  ),
  openingExceptions: fc.uniqueArray(
    fc.record({
      date: fc.constantFrom(...listDates(FIRST_DATE, 7)),
      label: fc.constant("Holiday"),
      periods: fc.array(periodArbitrary, { maxLength: 2 }),
    }),
    { selector: exception => exception.date, maxLength: 3 },
  ),
});
const instantArbitrary = fc.nat(7 * 48).map(step => addMinutes(START, step * 30));

/** A reference model: it expands the schedule into instants and advances half an hour at a time. */
function getExpectedStatus(schedule: OpeningSchedule, now: Date) {
  const intervals = REFERENCE_DATES.flatMap(date => {
    const exception = schedule.openingExceptions.find(candidate => candidate.date === date);
    const weeklyPeriods = schedule.openingHours.filter(hours => hours.weekday === getWeekday(date));
    return (exception?.periods ?? weeklyPeriods).map(period => ({
      start: createInstant(date, period.opens),
      end: createInstant(addDays(date, period.closesNextDay ? 1 : 0), period.closes),
    }));
  });
  const isOpenAt = (instant: Date) =>
    intervals.some(({ start, end }) => start <= instant && instant < end);

  let changesAt = now;
  while (isOpenAt(changesAt) === isOpenAt(now)) changesAt = addMinutes(changesAt, 30);

  if (!isOpenAt(now)) return { state: "closed", opensAt: changesAt };
  const remainingMinutes = getMinutesBetween(now, changesAt);
  if (remainingMinutes >= MINUTES_PER_DAY) return { state: "open", closesAt: null };
  return {
    state: remainingMinutes <= CLOSES_SOON_MINUTES ? "closesSoon" : "open",
    closesAt: changesAt,
  };
}

test("the opening status equals the reference model's for any schedule and time", () => {
  fc.assert(
    fc.property(scheduleArbitrary, instantArbitrary, (schedule, now) => {
      expect(getOpeningStatus(schedule, now)).toEqual(getExpectedStatus(schedule, now));
    }),
    RUN_OPTIONS,
  );
});

test("the open-now filter agrees with the opening status", () => {
  fc.assert(
    fc.property(scheduleArbitrary, instantArbitrary, (schedule, now) => {
      expect(createOpenPredicate(now)(schedule)).toBe(
        getOpeningStatus(schedule, now).state !== "closed",
      );
    }),
    RUN_OPTIONS,
  );
});
