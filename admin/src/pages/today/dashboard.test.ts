import { expect, it } from "vitest";
import { buildBooking } from "@/bookings/testFactories";
import { getUrgency, listOpenRequests } from "./dashboard";

it("queues a change request by its own age, not by its booking's", () => {
  const pendingBooking = buildBooking({ createdAt: "2027-06-05T09:00:00.000Z" });
  const changedBooking = buildBooking({
    createdAt: "2027-06-01T09:00:00.000Z",
    changeRequest: {
      refId: "suite",
      title: "Suite",
      checkIn: "2027-06-13",
      checkOut: "2027-06-14",
      nights: [],
      totalPrice: "6000.00",
      guests: 2,
      children: 0,
      createdAt: "2027-06-06T09:00:00.000Z",
    },
  });

  const requests = listOpenRequests({
    pendingBookings: [pendingBooking],
    changeRequests: [changedBooking],
  });

  expect(requests).toEqual([pendingBooking, changedBooking]);
});

it.each([
  ["2027-06-01T10:59Z", "normal"],
  ["2027-06-01T11:00Z", "warning"],
  ["2027-06-02T09:00Z", "overdue"],
])("rates a request from 09:00 on 1 June at %s as %s", (now, expected) => {
  expect(getUrgency("2027-06-01T09:00:00.000Z", new Date(now))).toBe(expected);
});
