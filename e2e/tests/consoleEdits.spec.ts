import * as api from "@meltem/api-client";
import { expect, type Page } from "@playwright/test";
import { bookRoom, createPhoneBooking } from "../factories/bookings";
import { createEventWithSession } from "../factories/events";
import { createHotelWithRoom } from "../factories/rooms";
import { createStaffMember } from "../factories/staff";
import { createVenue } from "../factories/venues";
import { test } from "../support/fixtures";
import { getButton, pressButton } from "../support/interactions";

async function selectAdultCount(page: Page, count: number): Promise<void> {
  await page.getByRole("combobox", { name: "Adults" }).click();
  await page.getByRole("option", { name: String(count), exact: true }).click();
}

test("a modified stay is saved once its availability has loaded", async ({
  consolePage,
  openConsole,
  administrator,
  visitor,
}) => {
  const { id } = await bookRoom(visitor, await createHotelWithRoom(administrator));
  await openConsole(`/bookings?bookingId=${id}`, administrator);
  await pressButton(consolePage, "Modify");
  await consolePage.route(
    /room-availability.*adults=1/,
    async route => {
      await expect(getButton(consolePage, "Save")).toBeDisabled();
      await route.continue();
    },
    { times: 1 },
  );

  await selectAdultCount(consolePage, 1);
  await pressButton(consolePage, "Save");

  await expect(consolePage.getByText("Booking updated")).toBeVisible();
  expect((await api.getBooking({ ...visitor, path: { id } })).data.guests).toBe(1);
});

test("an administrator erases the guest of a cancelled phone booking", async ({
  consolePage,
  openConsole,
  administrator,
}) => {
  const session = await createEventWithSession(administrator, "Jazz Night");
  const { id, version } = await createPhoneBooking(administrator, {
    kind: "event",
    refId: session.id,
    guests: 2,
  });
  await api.cancelStaffBooking({ ...administrator, path: { id }, body: { version } });
  await openConsole(`/bookings?bookingId=${id}`, administrator);

  await pressButton(consolePage, "Erase guest’s details");
  await pressButton(consolePage, "Erase details");

  await expect(consolePage.getByRole("heading", { name: "Anonymous guest" })).toBeVisible();
  await expect(consolePage.getByText("Mert Demir")).toHaveCount(0);
});

test("a hotel's manager extends the allotment that Today warns about", async ({
  consolePage,
  openConsole,
  inbox,
  administrator,
}) => {
  const { venueId } = await createHotelWithRoom(administrator);
  await openConsole("/today", await createStaffMember(administrator, inbox, "manager", venueId));

  await consolePage.getByRole("link", { name: "Go to Rooms" }).click();
  await pressButton(consolePage, "Extend allotment");
  await consolePage.getByLabel("Allotment", { exact: true }).fill("4");
  await pressButton(consolePage, /^Update \d+ nights/);

  await expect(consolePage.getByText("Changes saved")).toBeVisible();
  await expect(consolePage.getByText("has no allotment after")).toBeHidden();
});

test("a phone booking explains that the hotel's bookings are turned off", async ({
  consolePage,
  openConsole,
  administrator,
}) => {
  await createVenue(administrator, "Meltem Palas", { type: "hotel", bookable: false });
  await openConsole("/bookings", administrator);

  await pressButton(consolePage, "Phone booking");

  await expect(consolePage.getByRole("dialog")).toContainText("Bookings are turned off");
});

test("a JPEG over the upload limit is downscaled and added", async ({
  consolePage,
  openConsole,
  administrator,
}) => {
  await openConsole("/programmes/new", administrator);
  // Decoders ignore the bytes after the image, where a phone's motion photo has its video.
  const image = await consolePage.screenshot({ type: "jpeg" });
  const buffer = Buffer.concat([image, Buffer.alloc(15 * 1024 * 1024)]);

  await consolePage
    .locator("input[type=file]")
    .setInputFiles({ name: "quay.jpg", mimeType: "image/jpeg", buffer });

  await expect(consolePage.getByRole("img", { name: "Photo 1" })).toBeVisible();
});
