import * as api from "@meltem/api-client";
import { expect } from "@playwright/test";
import { createSiteMap, QUAY_LOCATION, TERRACE_LOCATION } from "../factories/siteMap";
import { createVenue } from "../factories/venues";
import { test } from "../support/fixtures";
import { getButton, getVisibleText, pressButton } from "../support/interactions";
import type { StaffSession } from "../support/sessions";

async function createDirectionsPath(administrator: StaffSession) {
  const origin = await createVenue(administrator, "İskele Balık", QUAY_LOCATION);
  const destination = await createVenue(administrator, "Mehtap Teras", TERRACE_LOCATION);
  return `/directions?fromId=${origin.id}&toId=${destination.id}`;
}

test("acceptance check 8: where only stairs lead, step-free shows the no-route message", async ({
  page,
  openApp,
  administrator,
}) => {
  await createSiteMap(administrator, ["stairs"]);
  await openApp(await createDirectionsPath(administrator));
  await expect(getButton(page, /^Step \d.*take the stairs up/i)).toBeVisible();

  await page.getByRole("switch", { name: "Step-free" }).click();

  await expect(getVisibleText(page, "No step-free route; contact information desk")).toBeVisible();
  await expect(getButton(page, /^Step \d/)).toHaveCount(0);
});

test("closing a lift in the console moves the step-free route to the ramp", async ({
  page,
  openApp,
  consolePage,
  openConsole,
  administrator,
}) => {
  await createSiteMap(administrator, ["stairs", "lift", "ramp"]);
  await openApp(await createDirectionsPath(administrator));
  await page.getByRole("switch", { name: "Step-free" }).click();
  await expect(getButton(page, /^Step \d.*take the lift up/i)).toBeVisible();

  await openConsole("/site-map", administrator);
  await consolePage.getByRole("combobox", { name: "Find a lift or path" }).fill("Terrace Lift");
  await consolePage.getByRole("option", { name: "Terrace Lift" }).click();
  await pressButton(consolePage, "Review the closure");
  await pressButton(consolePage, "Confirm the closure");
  // The server caches the graph for a second, and the app polls it only once a minute.
  await expect
    .poll(async () => (await api.getMapGraph(administrator)).data.closures)
    .not.toEqual([]);
  await page.reload();

  await expect(getButton(page, /^Step \d.*take the ramp up/i)).toBeVisible();
  await expect(getVisibleText(page, "Terrace Lift closed, route changed")).toBeVisible();
});
