import { createBooking } from "@dev/mock-server/factories/bookings";
import { createVenue } from "@dev/mock-server/factories/catalogue";
import { createVisit } from "@dev/mock-server/factories/plan";
import { applyEdits, diffItems, hasChanges } from "./edits";
import { createBookingItem } from "./items";

const morning = createVisit(createVenue(), "10:00", "11:00");
const noon = createVisit(createVenue(), "12:00", "13:00");
const evening = createVisit(createVenue(), "18:00", "19:00");

test("an item added here joins one added elsewhere", () => {
  const edits = diffItems([noon], [morning, noon]);

  expect(applyEdits([noon, evening], edits, [])).toEqual([morning, noon, evening]);
});

test("an item removed here stays removed in a newer version", () => {
  const edits = diffItems([noon], []);

  expect(applyEdits([noon, evening], edits, [])).toEqual([evening]);
});

test("an item re-timed here survives its removal elsewhere", () => {
  const retimedItem = { ...noon, endTime: evening.startTime };

  expect(applyEdits([], diffItems([noon], [retimedItem]), [])).toEqual([retimedItem]);
});

test("an untouched item follows its removal elsewhere", () => {
  const edits = diffItems([noon], [noon, evening]);

  expect(applyEdits([], edits, [])).toEqual([evening]);
});

test("an unsaved booked item takes its booking's new time", () => {
  const booking = createBooking();
  const movedBooking = createBooking({ id: booking.id, startAt: "2027-06-12T18:00:00.000Z" });

  const [item] = applyEdits([], diffItems([], [createBookingItem(booking)]), [movedBooking]);

  expect(item.startTime).toBe(movedBooking.startAt);
});

test("equal items have no changes", () => {
  expect(hasChanges(diffItems([noon], [{ ...noon }]))).toBe(false);
});

test("an unsaved booked item is dropped once its booking is no longer upcoming", () => {
  const edits = diffItems([], [createBookingItem(createBooking())]);

  expect(applyEdits([], edits, [])).toEqual([]);
});

test("an unsaved booked item is kept until the bookings have loaded", () => {
  const item = createBookingItem(createBooking());

  expect(applyEdits([], diffItems([], [item]), undefined)).toEqual([item]);
});
