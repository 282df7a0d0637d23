import { getBookingPeriod } from "./bookingPeriods";

const THURSDAY = "2027-06-10";

test.each([
  ["2027-06-08", "today"],
  ["2027-06-10", "today"],
  ["2027-06-11", "tomorrow"],
  ["2027-06-13", "thisWeek"],
  ["2027-06-14", "nextWeek"],
  ["2027-06-20", "nextWeek"],
  ["2027-06-21", "thisMonth"],
  ["2027-07-01", "later"],
])("on Thursday 10 June, %s is in the period %s", (serviceDate, expectedPeriod) => {
  expect(getBookingPeriod(serviceDate, THURSDAY)).toBe(expectedPeriod);
});

test("on a Sunday, Monday is tomorrow rather than next week", () => {
  expect(getBookingPeriod("2027-06-14", "2027-06-13")).toBe("tomorrow");
});
