import * as api from "@meltem/api-client";
import { expect } from "@playwright/test";
import { bookTable } from "../factories/bookings";
import { createRestaurantWithSlot } from "../factories/tables";
import { getDateTimeInHours } from "../support/dates";
import { test } from "../support/fixtures";
import { getButton, getVisibleText, pressButton, selectRadio } from "../support/interactions";
import { restartAppOffline } from "../support/preview";

test("a booking is confirmed by mail with a calendar file", async ({
  page,
  openApp,
  inbox,
  administrator,
  visitor,
}) => {
  const slot = await createRestaurantWithSlot(administrator, { time: "12:30" });
  await openApp(`/venues/${slot.venueId}/table?date=${slot.date}`, visitor);

  await selectRadio(page, "12:30");
  await pressButton(page, "Confirm");

  const message = await inbox.receiveMessage(visitor.email, /^Your booking is confirmed/);
  const calendarFile = message.attachments.find(({ filename }) => filename.endsWith(".ics"));
  expect(message.text).toContain("İskele Balık");
  expect(calendarFile?.content).toContain(`DTSTART:${slot.date.replaceAll("-", "")}T093000Z`);
});

test("acceptance check 6: a late cancellation is blocked and the venue's phone is shown", async ({
  page,
  openApp,
  administrator,
  visitor,
}) => {
  const slot = await createRestaurantWithSlot(administrator, getDateTimeInHours(1));
  const { id } = await bookTable(visitor, slot);
  await openApp(`/bookings/${id}`, visitor);

  await pressButton(page, "Cancel");

  await expect(getButton(page, "Call +90 252 313 00 00")).toBeVisible();
  await expect(getButton(page, "Cancel booking")).toBeHidden();
  expect((await api.getBooking({ ...visitor, path: { id } })).data.status).toBe("confirmed");
});

test("acceptance check 10: after an offline start, the bookings show with a banner and Cancel is disabled", async ({
  page,
  openApp,
  administrator,
  visitor,
}) => {
  await bookTable(visitor, await createRestaurantWithSlot(administrator));
  await openApp("/bookings", visitor);
  await expect(getButton(page, /İskele Balık/)).toBeVisible();

  await restartAppOffline(page);

  await expect(getVisibleText(page, "You’re offline. Your tickets still work.")).toBeVisible();
  await pressButton(page, /İskele Balık/);
  await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
  await expect(getButton(page, "Cancel")).toBeDisabled();
});
