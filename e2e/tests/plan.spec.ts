import * as api from "@meltem/api-client";
import { expect, type Page } from "@playwright/test";
import { BOAT_TRIP, createEventWithSession } from "../factories/events";
import { createSiteMap, TERRACE_LOCATION } from "../factories/siteMap";
import { createRestaurantWithSlot } from "../factories/tables";
import { createVenue } from "../factories/venues";
import { VISIT_DATE } from "../support/dates";
import { test } from "../support/fixtures";
import {
  getButton,
  getVisibleText,
  pressButton,
  selectChildAges,
  selectRadio,
} from "../support/interactions";
import type { StaffSession } from "../support/sessions";

async function addStop(page: Page, venueName: string, startTime: string) {
  await pressButton(page, "Add a stop");
  await pressButton(page, new RegExp(`^${venueName}`));
  await pressButton(page, /^From, /);
  await selectRadio(page, `Hour ${startTime.slice(0, 2)}`);
  await selectRadio(page, startTime);
  await pressButton(page, "Add stop");
}

test("acceptance check 9: an item at 12:30 overlaps one from 12:00 to 13:00 and blocks saving", async ({
  page,
  openApp,
  administrator,
  visitor,
}) => {
  await createVenue(administrator, "Keten", { type: "shop", bookable: false });
  await createVenue(administrator, "Telve", { type: "cafe", bookable: false });
  await openApp(`/plan?date=${VISIT_DATE}`, visitor);
  await addStop(page, "Keten", "12:00");
  await pressButton(page, "Save plan");
  await expect(getVisibleText(page, "Your plan is saved")).toBeVisible();

  await addStop(page, "Telve", "12:30");

  await expect(
    getVisibleText(page, /Keten \(12:00–13:00\) overlaps Telve \(12:30–13:30\)/),
  ).toBeVisible();
  await expect(getButton(page, "Save plan")).toBeDisabled();
});

/** The first two activities would be suggested if ages and steps were ignored. */
async function createFamilyCatalogue(administrator: StaffSession) {
  await createSiteMap(administrator, ["stairs", "lift"]);
  const workshop: Partial<api.CreateVenueRequest> = {
    type: "family",
    category: ["workshop"],
    ...TERRACE_LOCATION,
  };
  await createEventWithSession(administrator, "Dinghy Sailing", {
    startTime: "10:30",
    event: { category: "kids", ageMin: 8, ageMax: 14 },
    venue: workshop,
  });
  await createEventWithSession(administrator, "Cellar Baking", {
    startTime: "10:30",
    event: { category: "kids", ageMin: 4, ageMax: 10 },
    venue: { ...workshop, features: ["childFriendly"] },
  });
  await createEventWithSession(administrator, "Pottery", {
    startTime: "11:00",
    event: { category: "kids", ageMin: 4, ageMax: 10 },
    venue: workshop,
  });
  await createRestaurantWithSlot(administrator, { time: "12:30" });
  await createEventWithSession(administrator, "Bay Cruise", {
    startTime: "14:30",
    event: BOAT_TRIP,
  });
  await createEventWithSession(administrator, "Pirate Play", {
    startTime: "16:00",
    event: { category: "kids", ageMin: 3, ageMax: 10 },
    venue: { type: "family", category: ["play"] },
  });
}

test("a step-free Saturday for children of 4 and 9 is suggested, booked and in the plan", async ({
  page,
  openApp,
  administrator,
  visitor,
}) => {
  await createFamilyCatalogue(administrator);
  await openApp(`/plan?date=${VISIT_DATE}`, visitor);

  await pressButton(page, /^Suggest a day/);
  await pressButton(page, "Add a child");
  await pressButton(page, "Add a child");
  await selectChildAges(page, [4, 9]);
  await page.getByRole("switch", { name: "Step-free" }).click();
  await pressButton(page, "Show me some days");
  await pressButton(page, "Book this day");

  await expect(getButton(page, /, Booked$/)).toContainText([
    "Pottery",
    "İskele Balık",
    "Bay Cruise",
    "Pirate Play",
  ]);
  await expect(getButton(page, /walk · step-free.*İskele Balık/)).toBeVisible();
  const { data: bookings } = await api.listBookings({ ...visitor, query: { scope: "upcoming" } });
  expect(bookings).toMatchObject([
    { title: "Pottery", serviceDate: VISIT_DATE, guests: 2, childAges: [4, 9] },
    { title: "İskele Balık", serviceDate: VISIT_DATE, guests: 4 },
    { title: "Bay Cruise", serviceDate: VISIT_DATE, guests: 4 },
    { title: "Pirate Play", serviceDate: VISIT_DATE, guests: 2, childAges: [4, 9] },
  ]);
});
