import { createMapClosure } from "@dev/mock-server/factories/map";
import { listActiveClosures } from "./closures";

describe("listActiveClosures", () => {
  test.each([
    ["2027-06-10T08:59:59Z", 0],
    ["2027-06-10T09:00:00Z", 1],
    ["2027-06-10T10:00:00Z", 0],
  ])("at %s, lists %d closures of 09:00–10:00 UTC", (instant, expectedCount) => {
    const closure = createMapClosure("lift", {
      startsAt: "2027-06-10T09:00:00Z",
      endsAt: "2027-06-10T10:00:00Z",
    });

    expect(listActiveClosures([closure], instant)).toHaveLength(expectedCount);
  });

  test("keeps a closure without an end in force", () => {
    const closure = createMapClosure("lift", { endsAt: null });

    expect(listActiveClosures([closure], "2040-01-01T00:00:00Z")).toEqual([closure]);
  });
});
