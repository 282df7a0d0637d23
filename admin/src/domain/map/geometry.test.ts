import { describe, expect, it } from "vitest";
import { type Bounds, createProjection, getDistanceToSegment, getFitScale } from "./geometry";

describe("createProjection", () => {
  const { toPoint, toCoordinates } = createProjection({ lat: 60, lon: 27 });

  it("puts north up and shortens longitude by the cosine of the latitude", () => {
    expect(toPoint({ lat: 60.001, lon: 27.001 }).map(Math.round)).toEqual([56, -111]);
  });

  it("restores the coordinates of a projected point", () => {
    const coordinates = { lat: 60.004321, lon: 26.991234 };

    expect(toCoordinates(toPoint(coordinates))).toEqual(coordinates);
  });
});

describe("getDistanceToSegment", () => {
  it("measures perpendicularly beside the segment", () => {
    expect(getDistanceToSegment([5, 3], [0, 0], [10, 0])).toBe(3);
  });

  it("measures to the nearer end beyond the segment", () => {
    expect(getDistanceToSegment([14, 3], [0, 0], [10, 0])).toBe(5);
  });
});

describe("getFitScale", () => {
  it("is limited by the axis with less room", () => {
    const bounds: Bounds = [
      [-100, 0],
      [100, 1200],
    ];

    expect(getFitScale(bounds, 800, 600)).toBe(0.5);
  });
});
