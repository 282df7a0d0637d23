import { expect } from "@playwright/test";
import { createVenue } from "../factories/venues";
import { VISIT_DATE } from "../support/dates";
import { test } from "../support/fixtures";
import { getVisibleText } from "../support/interactions";

test("acceptance check 7: a venue open 10:00–02:00 shows Open now at 01:00 Istanbul time", async ({
  page,
  openApp,
  administrator,
}) => {
  const fridayHours = { weekday: 5, opens: "10:00", closes: "02:00", closesNextDay: true };
  const venue = await createVenue(administrator, "İskele Balık", { openingHours: [fridayHours] });
  await page.clock.setSystemTime(`${VISIT_DATE}T01:00:00+03:00`);

  await openApp(`/venues/${venue.id}`);

  await expect(getVisibleText(page, "Open now")).toBeVisible();
});
