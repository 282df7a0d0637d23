import { expect, it } from "vitest";
import { getSessionStatus, isSessionActive } from "./sessionStatus";

const session = {
  startsAt: "2027-06-12T17:00:00.000Z",
  endsAt: "2027-06-12T18:00:00.000Z",
  cancelledAt: null,
  remainingCapacity: 4,
};

it.each([
  ["2027-06-12T16:59:59Z", "onSale"],
  ["2027-06-12T17:00:00Z", "inProgress"],
  ["2027-06-12T18:00:00Z", "ended"],
])("at %s has the status %s", (instant, expectedStatus) => {
  expect(getSessionStatus(session, new Date(instant))).toBe(expectedStatus);
});

it("is sold out without remaining capacity", () => {
  expect(getSessionStatus({ ...session, remainingCapacity: 0 }, new Date("2027-06-01"))).toBe(
    "soldOut",
  );
});

it("stays cancelled after its end", () => {
  const cancelledSession = { ...session, cancelledAt: "2027-06-01T09:00:00.000Z" };

  expect(getSessionStatus(cancelledSession, new Date("2027-07-01"))).toBe("cancelled");
});

it("is active until its end", () => {
  expect(isSessionActive(session, new Date(session.startsAt))).toBe(true);
  expect(isSessionActive(session, new Date(session.endsAt))).toBe(false);
});
