import { expect, it } from "vitest";
import { getWeekday, listRangeDates, parseDate } from "./dates";

it("numbers Sunday as 0 in a zone behind UTC", () => {
  expect(getWeekday("2027-06-13")).toBe(0);
});

it("includes both ends of a range across the browser's daylight saving change", () => {
  const dates = listRangeDates({ startDate: "2027-03-13", endDate: "2027-03-15" });

  expect(dates).toEqual(["2027-03-13", "2027-03-14", "2027-03-15"]);
});

it("limits a range to the given weekdays", () => {
  const dates = listRangeDates({ startDate: "2027-06-07", endDate: "2027-06-18" }, [5, 6]);

  expect(dates).toEqual(["2027-06-11", "2027-06-12", "2027-06-18"]);
});

it("lists no dates for a reversed range", () => {
  expect(listRangeDates({ startDate: "2027-06-12", endDate: "2027-06-01" })).toEqual([]);
});

it.each(["2027-02-30", "12.06.2027", "", undefined])("rejects %j as a date", text => {
  expect(parseDate(text)).toBeUndefined();
});
