import { createBooking } from "@dev/mock-server/factories/bookings";
import { createVenue } from "@dev/mock-server/factories/catalogue";
import { createPlanDay, createVisit } from "@dev/mock-server/factories/plan";
import { createInstant } from "../time";
import { findDefaultDate, isOnAnotherDate } from "./dates";
import { createBookingItem } from "./items";

function createBookedItem(date: string, time: string) {
  return createBookingItem(createBooking({ startAt: createInstant(date, time).toISOString() }));
}

describe("findDefaultDate", () => {
  const saturday = createPlanDay([createVisit(createVenue(), "12:00", "13:00")]);

  test("is the next planned day", () => {
    expect(findDefaultDate([saturday], createInstant("2027-06-10", "12:00"))).toBe("2027-06-12");
  });

  test("is today once every plan has ended", () => {
    expect(findDefaultDate([saturday], createInstant("2027-06-13", "09:00"))).toBe("2027-06-13");
  });

  test("is yesterday while its plan continues past midnight", () => {
    const lateDay = createPlanDay([createBookedItem("2027-06-13", "00:30")]);

    expect(findDefaultDate([lateDay], createInstant("2027-06-13", "01:00"))).toBe("2027-06-12");
  });
});

test.each([
  ["2027-06-11", "19:30", true],
  ["2027-06-13", "00:30", false],
  ["2027-06-13", "09:00", true],
])("isOnAnotherDate from 12 June for a booking on %s at %s is %s", (date, time, expected) => {
  expect(isOnAnotherDate(createBookedItem(date, time), "2027-06-12")).toBe(expected);
});
