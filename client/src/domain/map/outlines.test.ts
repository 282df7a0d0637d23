import { createPosition } from "@dev/mock-server/factories/map";
import { isPointInPolygon } from "geolib";
import { createOutline } from "./outlines";

describe("createOutline", () => {
  // Westwards, where the direction wraps between 180° and -180°.
  const line = [createPosition(100, 20), createPosition(50, 0), createPosition(0, 20)];

  test.each([
    [1.9, true],
    [-1.9, true],
    [2.5, false],
    [-2.5, false],
  ])("of width 4 m contains the point %d m from a corner: %s", (northMeters, isInside) => {
    expect(isPointInPolygon(createPosition(50, northMeters), createOutline(line, 4))).toBe(
      isInside,
    );
  });
});
