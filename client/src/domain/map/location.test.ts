import { createPosition } from "@dev/mock-server/factories/map";
import { getSiteLocation } from "./location";

describe("getSiteLocation", () => {
  test.each([
    { meters: 150, accuracyMeters: 10, expectedStatus: "onSite" },
    { meters: 600, accuracyMeters: 10, expectedStatus: "offSite" },
    { meters: 600, accuracyMeters: 3000, expectedStatus: "imprecise" },
    { meters: 20_000, accuracyMeters: 3000, expectedStatus: "offSite" },
  ])(
    "is $expectedStatus at $meters m ± $accuracyMeters m from the nearest pin",
    ({ meters, accuracyMeters, expectedStatus }) => {
      const location = {
        status: "located",
        position: createPosition(meters, 0),
        accuracyMeters,
      } as const;

      expect(getSiteLocation(location, [createPosition(0, 0)]).status).toBe(expectedStatus);
    },
  );
});
