import { createPosition } from "@dev/mock-server/factories/map";
import { estimateDrive } from "./estimate";

const destination = createPosition(0, 0);

function createOrigin(northKm, roadDistanceKm, drivingMinutes) {
  return { name: "Town", ...createPosition(0, northKm * 1000), roadDistanceKm, drivingMinutes };
}

describe("estimateDrive", () => {
  const origins = [createOrigin(20, 40, 60), createOrigin(100, 130, 100)];

  test("returns an origin's own figures at that origin", () => {
    expect(estimateDrive(origins[0], destination, origins)).toEqual({
      type: "road",
      meters: 40_000,
      minutes: 60,
    });
  });

  test("scales the figures of the nearest origin", () => {
    expect(estimateDrive(createPosition(0, 120_000), destination, origins)).toEqual({
      type: "road",
      meters: expect.closeTo(156_000, -2),
      minutes: 120,
    });
  });

  test("gives only the straight line with no origin within 150 km", () => {
    expect(estimateDrive(createPosition(0, 252_000), destination, origins)).toEqual({
      type: "straightLine",
      meters: expect.closeTo(252_000, -3),
    });
  });

  test("reports arrival at the destination", () => {
    expect(estimateDrive(createPosition(100, 0), destination, origins)).toEqual({
      type: "arrived",
    });
  });

  test("ignores an origin at the destination", () => {
    expect(estimateDrive(createPosition(0, 5000), destination, [createOrigin(0, 1, 1)]).type).toBe(
      "straightLine",
    );
  });
});
