import { expect } from "@playwright/test";
import { bookRoom, bookTable } from "../factories/bookings";
import { createHotelWithRoom } from "../factories/rooms";
import { createStaffMember } from "../factories/staff";
import { createRestaurantWithSlot } from "../factories/tables";
import { getDateTimeInHours } from "../support/dates";
import { test, VISITOR_PROFILE } from "../support/fixtures";
import { getVisibleText, pressButton } from "../support/interactions";

test("a hotel confirms a pending room, and the visitor sees it", async ({
  page,
  openApp,
  consolePage,
  openConsole,
  inbox,
  administrator,
  visitor,
}) => {
  const booking = await bookRoom(visitor, await createHotelWithRoom(administrator));
  const manager = await createStaffMember(administrator, inbox, "manager", booking.venueId);
  await openApp(`/bookings/${booking.id}`, visitor);
  await expect(getVisibleText(page, "Pending")).toBeVisible();

  await openConsole("/today", manager);
  await pressButton(consolePage, /^Confirm/);
  await expect(consolePage.getByText(`Room confirmed for ${VISITOR_PROFILE.name}`)).toBeVisible();
  await page.reload();

  await expect(getVisibleText(page, "Confirmed")).toBeVisible();
});

test("door staff check a guest in by typing the code", async ({
  page,
  openApp,
  consolePage,
  openConsole,
  inbox,
  administrator,
  visitor,
}) => {
  const slot = await createRestaurantWithSlot(administrator, getDateTimeInHours(1));
  const booking = await bookTable(visitor, slot);
  await openConsole(
    "/check-in",
    await createStaffMember(administrator, inbox, "door", slot.venueId),
  );

  await consolePage.getByLabel("Booking code").fill(booking.code.toLowerCase());
  await pressButton(consolePage, "Check in");

  await expect(consolePage.getByRole("dialog")).toContainText("Checked in. Admit 2 guests.");
  await openApp(`/bookings/${booking.id}`, visitor);
  await expect(getVisibleText(page, /^Checked in at \d\d:\d\d/)).toBeVisible();
});
