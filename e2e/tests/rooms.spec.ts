import { expect } from "@playwright/test";
import { createHotelWithRoom, STAY_DATES, updateInventory } from "../factories/rooms";
import { VISIT_DATE } from "../support/dates";
import { test } from "../support/fixtures";
import {
  getButton,
  getVisibleLabel,
  getVisibleText,
  pressButton,
  selectCalendarDate,
  selectTab,
} from "../support/interactions";

test("acceptance check 2: check-out equal to check-in shows an error and lists no rooms", async ({
  page,
  openApp,
  administrator,
  visitor,
}) => {
  await createHotelWithRoom(administrator);
  await openApp("/rooms", visitor);

  await selectCalendarDate(page, STAY_DATES.checkIn);
  await selectCalendarDate(page, STAY_DATES.checkIn);

  await expect(page.getByRole("alert")).toHaveText(
    "Check-out must be at least one night after check-in.",
  );
  await expect(getButton(page, "Select check-in and check-out")).toBeDisabled();
  await expect(page.getByText("Waterfront Room")).toHaveCount(0);
});

test("acceptance check 3: the last room is booked as pending, at the sum of its rates, and is upcoming", async ({
  page,
  openApp,
  administrator,
  visitor,
}) => {
  const roomType = await createHotelWithRoom(administrator);
  await updateInventory(administrator, roomType, {
    startDate: VISIT_DATE,
    endDate: VISIT_DATE,
    rate: "7500.00",
  });
  await openApp("/explore?tab=stay", visitor);

  await pressButton(page, "See rooms at Meltem Palas");
  await selectCalendarDate(page, STAY_DATES.checkIn);
  await selectCalendarDate(page, STAY_DATES.checkOut);
  await pressButton(page, "Select 2 nights");
  await pressButton(page, "Choose Waterfront Room");
  await pressButton(page, "Confirm");

  await expect(getVisibleText(page, "Pending")).toBeVisible();
  await expect(getVisibleLabel(page, "Total for 2 nights, ₺13,500")).toBeVisible();
  await pressButton(page, "Back");
  await selectTab(page, "Bookings");
  await expect(page.getByRole("tab", { name: "Upcoming", selected: true })).toBeVisible();
  await expect(getButton(page, /Waterfront Room.*Pending/)).toBeVisible();
});
