import { listVenues } from "@meltem/api-client";
import { expect } from "@playwright/test";
import { VISIT_DATE } from "../support/dates";
import { test } from "../support/fixtures";
import { getFirstItem } from "../support/getFirstItem";
import { getVisibleText, pressButton, selectRadio, selectTab } from "../support/interactions";

const VALUES_BY_LABEL = {
  "Name (Turkish)": "Yakamoz Lokantası",
  "Name (English)": "Yakamoz",
  "Description (Turkish)": "Rıhtımda günün balığı.",
  "Description (English)": "The day’s catch, on the quay.",
  Phone: "0252 313 00 00",
  Email: "yakamoz@example.com",
  "Where to find it (Turkish)": "Batı Rıhtımı",
  "Where to find it (English)": "West Quay",
  Latitude: "37.104",
  Longitude: "27.284",
};

test("on an empty database, the first administrator creates a restaurant and a visitor books it", async ({
  page,
  openApp,
  consolePage,
  openConsole,
  administrator,
  visitor,
}) => {
  await test.step("create the restaurant", async () => {
    await openConsole("/venues", administrator);
    await expect(consolePage.getByText("No venues yet")).toBeVisible();
    await consolePage.getByRole("link", { name: "Add a venue" }).first().click();
    for (const [label, value] of Object.entries(VALUES_BY_LABEL)) {
      await consolePage.getByLabel(label, { exact: true }).fill(value);
    }
    await pressButton(consolePage, "Save");
  });

  await test.step("set up its schedule", async () => {
    await consolePage.getByRole("link", { name: "Set up tables" }).click();
    await pressButton(consolePage, "Set up the schedule");
    await pressButton(consolePage, "Open for bookings");
    await expect(consolePage.getByText("Schedule saved")).toBeVisible();
  });

  await test.step("book a table in the app", async () => {
    const restaurant = getFirstItem((await listVenues(visitor)).data);
    await openApp(`/venues/${restaurant.id}/table?date=${VISIT_DATE}`, visitor);
    await selectTab(page, "Dinner");
    await selectRadio(page, "19:30");
    await pressButton(page, "Confirm");
  });

  await expect(getVisibleText(page, "Confirmed")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Yakamoz" })).toBeVisible();
});
