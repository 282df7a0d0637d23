import { expect, it } from "vitest";
import { formatValueRange, getNightStatus, getProposedRange, toOrderedRange } from "./nights";

it.each([
  [0, 0, "closed"],
  [4, 4, "soldOut"],
  [4, 3, "lastRoom"],
  [4, 2, "available"],
  [1, 0, "available"],
])("classifies capacity %i with %i booked as %s", (capacity, bookedCount, expectedStatus) => {
  expect(getNightStatus({ capacity, bookedCount })).toBe(expectedStatus);
});

it("orders the dates of a backward drag", () => {
  expect(toOrderedRange("2027-06-12", "2027-06-10")).toEqual({
    startDate: "2027-06-10",
    endDate: "2027-06-12",
  });
});

it("formats differing values as their minimum and maximum", () => {
  expect(formatValueRange([6, 10, 4], String)).toBe("4 – 10");
});

it("formats equal values once", () => {
  expect(formatValueRange([4, 4], String)).toBe("4");
});

it("proposes 18 months from today for a first allotment", () => {
  expect(getProposedRange(null, "2027-06-01")).toEqual({
    startDate: "2027-06-01",
    endDate: "2028-11-29",
  });
});

it("proposes an extension from the night after the last", () => {
  expect(getProposedRange("2028-06-20", "2027-06-01").startDate).toBe("2028-06-21");
});
