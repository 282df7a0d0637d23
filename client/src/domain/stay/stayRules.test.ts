import { createStayBooking } from "@dev/mock-server/factories/bookings";
import {
  createDestination,
  createHotel,
  createRoomType,
} from "@dev/mock-server/factories/catalogue";
import { getStayChangeKind, validateStayDates } from "./stayRules";

test.each([
  ["2027-06-10", "2027-06-11", undefined],
  ["2027-06-10", "2027-06-10", "noNights"],
  ["2027-06-12", "2027-06-11", "noNights"],
  ["2027-06-10", "2027-07-10", undefined],
  ["2027-06-10", "2027-07-11", "tooManyNights"],
  ["2027-06-09", "2027-06-11", "checkInPassed"],
  ["2028-06-09", "2028-06-20", undefined],
  ["2028-06-10", "2028-06-11", "checkInTooFar"],
])("on 2027-06-10, the error for a stay from %s to %s is %s", (checkIn, checkOut, expected) => {
  const { limits } = createDestination();

  expect(validateStayDates({ checkIn, checkOut }, "2027-06-10", limits)).toBe(expected);
});

test.each([
  ["confirmed", {}, "none"],
  ["pending", { checkOut: "2027-06-21" }, "direct"],
  ["confirmed", { checkOut: "2027-06-21" }, "request"],
  ["confirmed", { refId: "other-room-type" }, "request"],
  ["confirmed", { guests: 1 }, "direct"],
  ["confirmed", { note: "A cot, please" }, "direct"],
])("the change kind of a %s stay with %j is %s", (status, changes, expected) => {
  const booking = createStayBooking(createHotel(), createRoomType(), { status });

  expect(getStayChangeKind(booking, { ...booking, ...changes })).toBe(expected);
});
