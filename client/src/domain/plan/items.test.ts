import { createTableSlot } from "@dev/mock-server/factories/availability";
import { createStayBooking, createTableBooking } from "@dev/mock-server/factories/bookings";
import { createHotel, createVenue } from "@dev/mock-server/factories/catalogue";
import { createVisit, DEFAULT_PLAN_DATE } from "@dev/mock-server/factories/plan";
import { getIstanbulTime } from "../time";
import {
  canSaveItems,
  createBookingItem,
  listOverlaps,
  listUnplannedBookings,
  MAX_ITEMS_PER_DAY,
  upsertItem,
} from "./items";
import { toTimeRange } from "./minuteRange";

const venue = createVenue();

function createTable(time: string, overrides = {}) {
  return createTableBooking(venue, createTableSlot({ time }), overrides);
}

describe("listOverlaps", () => {
  test("allows an item to start when another ends", () => {
    const items = [createVisit(venue, "12:00", "13:00"), createVisit(venue, "13:00", "14:00")];

    expect(listOverlaps(items)).toEqual([]);
  });

  test("finds every item that a long one covers", () => {
    const long = createVisit(venue, "10:00", "16:00");
    const first = createVisit(venue, "11:00", "12:00");
    const second = createVisit(venue, "14:00", "15:00");

    expect(listOverlaps([long, first, second])).toEqual([
      [long, first],
      [long, second],
    ]);
  });

  test("finds an overlap after midnight", () => {
    const times = toTimeRange(DEFAULT_PLAN_DATE, { startMinute: 23 * 60, endMinute: 25 * 60 });
    const lateVisit = { ...createVisit(venue, "12:00", "13:00"), ...times };

    expect(listOverlaps([lateVisit, createBookingItem(createTable("00:30"))])).toHaveLength(1);
  });

  test("ignores a cancelled booking", () => {
    const cancelledItem = createBookingItem(createTable("12:00", { status: "cancelled" }));

    expect(listOverlaps([cancelledItem, createVisit(venue, "12:00", "13:00")])).toEqual([]);
  });
});

describe("upsertItem", () => {
  test("replaces an unbooked visit with the booking for it", () => {
    const bookedItem = createBookingItem(createTable("19:30"));

    expect(upsertItem([createVisit(venue, "19:00", "20:00")], bookedItem)).toEqual([bookedItem]);
  });

  test("keeps a visit to the booked venue at another time", () => {
    const visit = createVisit(venue, "12:00", "13:00");
    const bookedItem = createBookingItem(createTable("19:30"));

    expect(upsertItem([visit], bookedItem)).toEqual([visit, bookedItem]);
  });
});

test("a stay is a 30-minute check-in at its hotel", () => {
  const hotel = createHotel();

  const item = createBookingItem(createStayBooking(hotel, hotel.hotel.roomTypes[0]));

  expect([item.title, getIstanbulTime(item.startTime), getIstanbulTime(item.endTime)]).toEqual([
    "Meltem Palas",
    "15:00",
    "15:30",
  ]);
});

test("a 00:30 table is offered for the evening before", () => {
  const booking = createTable("00:30");

  expect(listUnplannedBookings([booking], DEFAULT_PLAN_DATE, [])).toEqual([booking]);
});

test.each([
  [MAX_ITEMS_PER_DAY, true],
  [MAX_ITEMS_PER_DAY + 1, false],
])("canSaveItems for %i items is %s", (length, expected) => {
  const items = Array.from({ length }, (_, index) => ({
    ...createVisit(venue, "12:00", "13:00"),
    ...toTimeRange(DEFAULT_PLAN_DATE, { startMinute: index * 10, endMinute: index * 10 + 5 }),
  }));

  expect(canSaveItems(items)).toBe(expected);
});
