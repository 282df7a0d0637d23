import { expect, it } from "vitest";
import { NO_CHANGES, toInventoryRequest } from "./inventoryValues";

const values = {
  ...NO_CHANGES,
  roomTypeId: "room-type-1",
  startDate: "2027-06-10",
  endDate: "2027-06-12",
  weekdays: [5, 6],
  version: 3,
};

it("leaves the allotment unchanged when only a rate is entered", () => {
  const request = toInventoryRequest({ ...values, rate: "8500.50" });

  expect(request).toMatchObject({ capacity: undefined, rate: "8500.50" });
});

it("sends an allotment of 0 without changing the rate", () => {
  const request = toInventoryRequest({ ...values, capacity: 0 });

  expect(request).toMatchObject({ capacity: 0, rate: undefined });
});

it("ignores the typed rate when the standard rate is chosen", () => {
  const request = toInventoryRequest({ ...values, rate: "8500.50", resetsRate: true });

  expect(request).toMatchObject({ rate: null });
});
