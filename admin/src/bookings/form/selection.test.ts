import { expect, it } from "vitest";
import { buildBooking } from "../testFactories";
import { toRequestFields, toSelection } from "./selection";

const OPTION = { id: "slot", title: "19:30", remainingCount: 4, isAvailable: true };

it("sends a stay with its dates and the total that was shown", () => {
  const selection = toSelection(
    buildBooking({ kind: "room", refId: "suite", checkOut: "2027-06-14" }),
  );

  expect(
    toRequestFields(selection, [{ ...OPTION, id: "suite", totalPrice: "12000.00" }]),
  ).toMatchObject({
    refId: "suite",
    checkIn: "2027-06-12",
    checkOut: "2027-06-14",
    expectedTotalPrice: "12000.00",
  });
});

it("sends a table without stay dates", () => {
  expect(toRequestFields(toSelection(buildBooking()), [OPTION])).toEqual({
    kind: "table",
    refId: "slot",
    guests: 2,
    children: 0,
    childAges: [],
    note: "",
  });
});

it.each([
  ["is no longer listed", { ...OPTION, id: "other" }],
  ["is too small for the party", { ...OPTION, isAvailable: false }],
])("drops a chosen slot that %s", (_, option) => {
  expect(toRequestFields(toSelection(buildBooking()), [option])).toMatchObject({ refId: null });
});
