import { expect, it } from "vitest";
import { getOccupancyPercent } from "./occupancy";

it("weights each item by its capacity", () => {
  const items = [
    { bookedCount: 2, capacity: 2 },
    { bookedCount: 0, capacity: 8 },
  ];

  expect(getOccupancyPercent(items)).toBe(20);
});

it("stays below 100 while any capacity remains", () => {
  expect(getOccupancyPercent([{ bookedCount: 999, capacity: 1000 }])).toBe(99);
});

it("has no percentage without capacity", () => {
  expect(getOccupancyPercent([{ bookedCount: 0, capacity: 0 }])).toBeNull();
});
