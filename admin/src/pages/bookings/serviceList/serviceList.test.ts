import { describe, expect, it } from "vitest";
import { buildBooking } from "@/bookings/testFactories";
import { groupBookings, isGuestExpected, loadAllBookings, MAX_ROW_COUNT } from "./serviceList";

const PAGE_SIZE = 100;

function setUpPages(rowCount: number) {
  const bookings = Array.from({ length: rowCount }, (_, index) => buildBooking({ id: `${index}` }));
  async function loadPage(cursor = "0") {
    const endIndex = Number(cursor) + PAGE_SIZE;
    const nextCursor = endIndex < rowCount ? `${endIndex}` : null;
    return { items: bookings.slice(Number(cursor), endIndex), nextCursor };
  }
  return { bookings, loadPage };
}

describe("loadAllBookings", () => {
  it.each([0, 250, MAX_ROW_COUNT])("returns all of %i rows", async rowCount => {
    const { bookings, loadPage } = setUpPages(rowCount);

    expect(await loadAllBookings(loadPage)).toEqual(bookings);
  });

  it("returns no partial list past the limit", async () => {
    expect(await loadAllBookings(setUpPages(MAX_ROW_COUNT + 1).loadPage)).toBeNull();
  });
});

describe("groupBookings", () => {
  it("sums the guests of a venue's day", () => {
    const bookings = [buildBooking({ guests: 2 }), buildBooking({ guests: 5 })];

    expect(groupBookings(bookings)).toMatchObject([{ guestCount: 7, bookings }]);
  });

  it("sorts by date, then by venue name in Turkish order", () => {
    const groups = groupBookings([
      buildBooking({ venueId: "1", venueName: "Ada", serviceDate: "2027-06-13" }),
      buildBooking({ venueId: "2", venueName: "Deniz" }),
      buildBooking({ venueId: "3", venueName: "Çınar" }),
    ]);

    expect(groups.map(group => group.venueName)).toEqual(["Çınar", "Deniz", "Ada"]);
  });
});

it.each([
  ["pending", true],
  ["confirmed", true],
  ["cancelled", false],
  ["no_show", false],
] as const)("counts a %s booking as expected: %s", (status, expected) => {
  expect(isGuestExpected(buildBooking({ status }))).toBe(expected);
});
