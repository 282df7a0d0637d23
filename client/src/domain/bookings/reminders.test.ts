import { createBooking, createStayBooking } from "@dev/mock-server/factories/bookings";
import { createHotel, createRoomType } from "@dev/mock-server/factories/catalogue";
import { setTimeZone } from "@test/timeZone";
import { createI18n } from "@/core/i18n";
import { createInstant, listDates } from "../time";
import { listReminders } from "./reminders";

const { t } = createI18n("en");
const NOW = createInstant("2027-06-10", "12:00");
const ALL_REMINDERS = { dayBefore: true, hourBefore: true };
const ONLY_HOUR_BEFORE = { dayBefore: false, hourBefore: true };

function createBookingAt(date: string, time: string, overrides = {}) {
  return createBooking({ startAt: createInstant(date, time).toISOString(), ...overrides });
}

function listTriggerTimes(bookings, settings = ALL_REMINDERS) {
  return listReminders(bookings, settings, NOW, t).map(reminder => reminder.triggerAt);
}

test.each(["Europe/Istanbul", "America/New_York"])(
  "on a phone in %s, reminders are due the evening before and an hour before in Istanbul",
  timeZone => {
    setTimeZone(timeZone);

    expect(listTriggerTimes([createBookingAt("2027-06-12", "19:30")])).toEqual([
      new Date("2027-06-11T15:00:00Z"),
      new Date("2027-06-12T15:30:00Z"),
    ]);
  },
);

test("a reminder names the booking, its time and its location, and links to it", () => {
  const booking = createBookingAt("2027-06-12", "19:30", {
    title: "İskele Balık",
    venueLocationName: "West Quay",
  });

  expect(listReminders([booking], ALL_REMINDERS, NOW, t)[0]).toMatchObject({
    title: "Tomorrow: İskele Balık",
    body: "Table at 19:30 · West Quay",
    url: `meltem://bookings/${booking.id}`,
  });
});

test.each(["cancelled", "declined", "pending", "no_show"])(
  "a %s booking has no reminder",
  status => {
    expect(listTriggerTimes([createBookingAt("2027-06-10", "20:00", { status })])).toEqual([]);
  },
);

test("a party that has checked in has no reminder", () => {
  const booking = createBookingAt("2027-06-10", "15:00", { checkedInAt: NOW.toISOString() });

  expect(listTriggerTimes([booking])).toEqual([]);
});

test("a reminder that is due now or earlier is omitted", () => {
  expect(listTriggerTimes([createBookingAt("2027-06-10", "13:00")])).toEqual([]);
});

test("a disabled kind of reminder is omitted", () => {
  expect(listTriggerTimes([createBookingAt("2027-06-12", "19:30")], ONLY_HOUR_BEFORE)).toEqual([
    createInstant("2027-06-12", "18:30"),
  ]);
});

test("a table after midnight is announced the day before its dinner service", () => {
  const booking = createBookingAt("2027-06-13", "00:30", { serviceDate: "2027-06-12" });

  expect(listTriggerTimes([booking])[0]).toEqual(createInstant("2027-06-11", "18:00"));
});

test("a boat's reminder counts from boarding", () => {
  const boardingAt = createInstant("2027-06-12", "12:45").toISOString();
  const booking = createBookingAt("2027-06-12", "13:00", { kind: "boat", boardingAt });

  expect(listReminders([booking], ONLY_HOUR_BEFORE, NOW, t)[0]).toMatchObject({
    triggerAt: createInstant("2027-06-12", "11:45"),
    body: expect.stringContaining("Boarding at 12:45, departs at 13:00"),
  });
});

test("a stay's reminder names the hotel and the check-in time", () => {
  const hotel = createHotel({ name: "Meltem Palas" });
  const stay = createStayBooking(hotel, createRoomType(), { status: "confirmed" });

  expect(listReminders([stay], ALL_REMINDERS, NOW, t)[0]).toMatchObject({
    title: "Tomorrow: Meltem Palas",
    body: expect.stringContaining("Check-in from 15:00"),
  });
});

test("only the 64 soonest reminders are listed", () => {
  const dates = listDates("2027-06-12", 70);
  const latestFirst = dates.map(date => createBookingAt(date, "20:00")).reverse();

  expect(listTriggerTimes(latestFirst, ONLY_HOUR_BEFORE)).toEqual(
    dates.slice(0, 64).map(date => createInstant(date, "19:00")),
  );
});
