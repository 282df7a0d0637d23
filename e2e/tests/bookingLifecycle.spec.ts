import { expect } from "@playwright/test";
import { createEventWithSession } from "../factories/events";
import { createHotelWithRoom, STAY_DATES } from "../factories/rooms";
import { createRestaurantWithSlot } from "../factories/tables";
import { test, VISITOR_EMAIL, VISITOR_PROFILE } from "../support/fixtures";
import {
  completeSignIn,
  getButton,
  getVisibleLabel,
  getVisibleText,
  pressButton,
  selectRadio,
  selectTab,
} from "../support/interactions";
import { createVisitorSession } from "../support/sessions";

test("a new visitor's bookings, change and cancellation survive a server restart", async ({
  page,
  openApp,
  server,
  inbox,
  administrator,
}) => {
  await createHotelWithRoom(administrator);
  const slot = await createRestaurantWithSlot(administrator, { time: "12:30", lastTime: "13:30" });
  const session = await createEventWithSession(administrator, "Jazz Night");

  await test.step("sign in with a mailed code", async () => {
    await openApp("/bookings");
    await pressButton(page, "Sign in");
    await completeSignIn(page, inbox, VISITOR_EMAIL);
    await expect(getVisibleText(page, "No bookings yet – explore")).toBeVisible();
  });

  await test.step("book a room", async () => {
    await page.goto(`/rooms?${new URLSearchParams(STAY_DATES)}`);
    await pressButton(page, "Choose Waterfront Room");
    await pressButton(page, "Confirm");
    await page.getByLabel("Full name").fill(VISITOR_PROFILE.name);
    await pressButton(page, "Save and confirm");
    await expect(getVisibleText(page, "Pending")).toBeVisible();
  });

  await test.step("book a table, and change its time", async () => {
    await page.goto(`/venues/${slot.venueId}/table?date=${slot.date}`);
    await selectRadio(page, "12:30");
    await pressButton(page, "Confirm");
    await pressButton(page, "Modify");
    await selectRadio(page, "13:30");
    await pressButton(page, "Save changes");
    await expect(getVisibleLabel(page, "Time, 13:30")).toBeVisible();
  });

  await test.step("book an event, and cancel it", async () => {
    await page.goto(`/events/${session.eventId}`);
    await pressButton(page, "Reserve 2 places");
    await pressButton(page, "Cancel");
    await pressButton(page, "Cancel booking");
    await expect(getVisibleText(page, "Cancelled")).toBeVisible();
  });

  await server.restart();

  await test.step("find them on an installation that has no cache", async () => {
    await openApp("/bookings", await createVisitorSession(server.url, inbox, VISITOR_EMAIL));
    await expect(getButton(page, /Waterfront Room.*Pending/)).toBeVisible();
    await expect(getButton(page, /İskele Balık.*13:30.*Confirmed/)).toBeVisible();
    await selectTab(page, "Past");
    await expect(getButton(page, /Jazz Night.*Cancelled/)).toBeVisible();
  });
});
