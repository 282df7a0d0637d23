import * as api from "@meltem/api-client";
import { expect } from "@playwright/test";
import { createPhoneBooking } from "../factories/bookings";
import { createRestaurantWithSlot } from "../factories/tables";
import { getDateTimeInHours } from "../support/dates";
import { test } from "../support/fixtures";
import { getVisibleText, pressButton, selectRadio } from "../support/interactions";

test("three taps lead from Home to a confirmed table", async ({
  page,
  openApp,
  administrator,
  visitor,
}) => {
  await createRestaurantWithSlot(administrator, getDateTimeInHours(3));
  await openApp("/", visitor);

  await pressButton(page, "Find a table");
  await pressButton(page, /^Reserve \d\d:\d\d at İskele Balık/);
  await pressButton(page, "Confirm");

  await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
  await expect(getVisibleText(page, "Confirmed")).toBeVisible();
});

test.describe("acceptance check 4: with 8 of 10 seats booked", () => {
  const SLOT_OPTIONS = { time: "12:30", lastTime: "13:00", capacity: 10 };

  test("a request for 4 is rejected", async ({ page, openApp, administrator, visitor }) => {
    const slot = await createRestaurantWithSlot(administrator, SLOT_OPTIONS);
    await openApp(`/venues/${slot.venueId}/table?date=${slot.date}&partySize=4`, visitor);
    await selectRadio(page, "12:30");
    await createPhoneBooking(administrator, { kind: "table", refId: slot.id, guests: 8 });

    await pressButton(page, "Confirm");

    await expect(getVisibleText(page, "Just taken, pick another")).toBeVisible();
    await expect(page.getByRole("radio", { name: "12:30" })).toBeHidden();
    expect((await api.listBookings({ ...visitor, query: { scope: "upcoming" } })).data).toEqual([]);
  });

  test("the slot disappears for a party over 2", async ({
    page,
    openApp,
    administrator,
    visitor,
  }) => {
    const slot = await createRestaurantWithSlot(administrator, SLOT_OPTIONS);
    await createPhoneBooking(administrator, { kind: "table", refId: slot.id, guests: 8 });
    await openApp(`/venues/${slot.venueId}/table?date=${slot.date}&partySize=2`, visitor);
    const times = page.getByRole("radio", { name: /^\d\d:\d\d$/ });
    await expect(times).toHaveText(["12:30", "13:00"]);

    await pressButton(page, "Add a guest");

    await expect(times).toHaveText(["13:00"]);
  });
});
