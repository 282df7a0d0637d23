import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { bookRoom, bookTable } from "../factories/bookings";
import { createEnquiry } from "../factories/enquiries";
import { createEventWithSession } from "../factories/events";
import { createHotelWithRoom } from "../factories/rooms";
import { createSiteMap } from "../factories/siteMap";
import { createRestaurantWithSlot } from "../factories/tables";
import { createResidence } from "../factories/venues";
import { test, VISITOR_EMAIL } from "../support/fixtures";
import { openSignInPage } from "../support/interactions";

const SUBPAGE_PATHS = [
  "/bookings/service-list",
  "/venues/new",
  "/events/new",
  "/programmes/new",
  "/articles/new",
  "/amenities/new",
];

async function listSeriousViolations(page: Page) {
  await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
  await expect(page.getByLabel("Loading", { exact: true })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

test("the sign-in page has no serious accessibility violation", async ({
  consolePage,
  openConsole,
}) => {
  await openConsole("/");

  expect(await listSeriousViolations(consolePage)).toEqual([]);
});

test("the visitors' code page has no serious accessibility violation", async ({
  page,
  openApp,
}) => {
  await openApp("/sign-in");

  const codePage = await openSignInPage(page, VISITOR_EMAIL);

  await expect(codePage.getByLabel("Six-digit code")).toBeEnabled();
  expect(await listSeriousViolations(codePage)).toEqual([]);
});

test("no console page has a serious accessibility violation", async ({
  consolePage,
  openConsole,
  administrator,
  visitor,
}) => {
  test.slow();
  await createSiteMap(administrator, ["stairs", "lift"]);
  await bookRoom(visitor, await createHotelWithRoom(administrator));
  await bookTable(visitor, await createRestaurantWithSlot(administrator));
  await createEventWithSession(administrator, "Jazz Night");
  await createEnquiry(visitor, await createResidence(administrator));
  await openConsole("/", administrator);
  const links = consolePage.getByRole("navigation").getByRole("link");
  await expect(links).toContainText(["Today", "Audit log"]);
  const hrefs = await links.evaluateAll(elements =>
    elements.map(link => link.getAttribute("href")),
  );
  const sectionPaths = hrefs.map(href => String(href).replace("/admin", ""));

  for (const path of [...sectionPaths, ...SUBPAGE_PATHS]) {
    await openConsole(path);
    expect.soft(await listSeriousViolations(consolePage), path).toEqual([]);
  }
});
