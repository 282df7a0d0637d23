import { expect, it } from "vitest";
import { getOccupancyPercentage, getPercentage } from "./occupancy";

it("weights each item by its capacity", () => {
  const items = [
    { bookedCount: 2, capacity: 2 },
    { bookedCount: 0, capacity: 8 },
  ];

  expect(getOccupancyPercentage(items)).toBe(20);
});

it.each([
  [0, 10, 0],
  [1, 1000, 1],
  [1, 3, 33],
  [999, 1000, 99],
  [10, 10, 100],
])("shows %i of %i as %i per cent", (count, total, expected) => {
  expect(getPercentage(count, total)).toBe(expected);
});

it("has no percentage without capacity", () => {
  expect(getOccupancyPercentage([{ bookedCount: 0, capacity: 0 }])).toBeNull();
});
