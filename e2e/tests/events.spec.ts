import * as api from "@meltem/api-client";
import { expect } from "@playwright/test";
import { createPhoneBooking } from "../factories/bookings";
import { BOAT_TRIP, createEventWithSession } from "../factories/events";
import { test } from "../support/fixtures";
import {
  getButton,
  getVisibleLabel,
  getVisibleText,
  pressButton,
  selectChildAges,
} from "../support/interactions";

test("a boat trip is booked, and its ticket has the boarding time", async ({
  page,
  openApp,
  administrator,
  visitor,
}) => {
  await createEventWithSession(administrator, "Bay Cruise", {
    startTime: "15:00",
    event: BOAT_TRIP,
  });
  await openApp("/explore?tab=discover", visitor);

  await pressButton(page, /^Bay Cruise/);
  await pressButton(page, "Reserve 2 places");

  await expect(getVisibleText(page, "Confirmed")).toBeVisible();
  await expect(getVisibleLabel(page, "Boarding, 14:45")).toBeVisible();
});

test("a family package is booked with each child's age", async ({
  page,
  openApp,
  administrator,
  visitor,
}) => {
  await createEventWithSession(administrator, "Pirate Day", {
    event: { kind: "package", category: null, ageMin: 3, ageMax: 12 },
  });
  await openApp("/explore?tab=family", visitor);

  await pressButton(page, /^Pirate Day/);
  await pressButton(page, "Add a child");
  await selectChildAges(page, [4, 9]);
  await pressButton(page, "Reserve 4 places");

  await expect(getVisibleText(page, "Confirmed")).toBeVisible();
  const { data: bookings } = await api.listBookings({ ...visitor, query: { scope: "upcoming" } });
  expect(bookings).toMatchObject([{ kind: "package", guests: 4, childAges: [4, 9] }]);
});

test("acceptance check 5: a full session shows Sold out and disables the button", async ({
  page,
  openApp,
  administrator,
  visitor,
}) => {
  const session = await createEventWithSession(administrator, "Jazz Night", { capacity: 4 });
  await createPhoneBooking(administrator, { kind: "event", refId: session.id, guests: 4 });

  await openApp(`/events/${session.eventId}`, visitor);

  await expect(page.getByRole("radio", { name: /21:00–22:00, Sold out$/ })).toBeVisible();
  await expect(getButton(page, "Sold out")).toBeDisabled();
});

test("Notify me leads to an inbox entry that opens the session once it has room", async ({
  page,
  openApp,
  server,
  inbox,
  administrator,
  visitor,
}) => {
  const session = await createEventWithSession(administrator, "Jazz Night", { capacity: 4 });
  const { id, version } = await createPhoneBooking(administrator, {
    kind: "event",
    refId: session.id,
    guests: 4,
  });
  await openApp(`/events/${session.eventId}`, visitor);
  await pressButton(page, /^Notify me/);
  await expect(getButton(page, /^Cancel alert/)).toBeVisible();

  await api.cancelStaffBooking({ ...administrator, path: { id }, body: { version } });
  await server.triggerScheduledJob("check_waitlist");
  await inbox.receiveMessage(visitor.email, /^Places have opened up/);

  await openApp("/notifications", visitor);
  await pressButton(page, /Places have opened up.*Jazz Night/);
  await expect(page.getByRole("radio", { name: /4 places left$/ })).toBeChecked();
});
