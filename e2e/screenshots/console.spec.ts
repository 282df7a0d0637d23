import { updateCurrentMember } from "@meltem/api-client";
import type { Page } from "@playwright/test";
import { test } from "../support/fixtures";
import { ACCESS_SCENARIOS } from "./console/access";
import { AVAILABILITY_SCENARIOS } from "./console/availability";
import { BOOKING_SCENARIOS } from "./console/bookings";
import { ConsoleDriver } from "./console/ConsoleDriver";
import { CONTENT_SCENARIOS } from "./console/content";
import { captureEmptySections, captureNewVenues } from "./console/emptyDestination";
import { MOBILE_SCENARIOS } from "./console/mobile";
import { captureNetworkStates, SECTION_PATHS, SUBPAGE_PATHS } from "./console/pages";
import { type Language, NOW, readDemo } from "./demo/demo";

const LAPTOP_VIEWPORT = { width: 1440, height: 900 };
const LANGUAGES: Language[] = ["en", "tr"];
const SCENARIOS = {
  ...ACCESS_SCENARIOS,
  ...AVAILABILITY_SCENARIOS,
  ...BOOKING_SCENARIOS,
  ...CONTENT_SCENARIOS,
  ...MOBILE_SCENARIOS,
};

/** Signs an administrator in on the shared demo server. */
async function createDemoDriver(page: Page, language: Language): Promise<ConsoleDriver> {
  const { apiUrl, catalogueIds, staffCookies, visitors } = readDemo();
  await page.clock.setSystemTime(NOW);
  await page.context().addCookies([staffCookies[language]]);
  const ids = { ...catalogueIds, ...visitors[language].bookingIds };
  return new ConsoleDriver(page, language, apiUrl, ids);
}

for (const language of LANGUAGES) {
  test.describe(`console ${language}`, () => {
    test.use({ viewport: LAPTOP_VIEWPORT, locale: language });

    test("empty destination", async ({ page, administrator }) => {
      await updateCurrentMember({ ...administrator, body: { locale: language } });
      await page.context().addCookies([administrator.cookie]);
      const driver = new ConsoleDriver(page, language, administrator.baseURL);
      await captureEmptySections(driver);
      await captureNewVenues(driver, administrator);
    });

    for (const [name, path] of Object.entries({ ...SECTION_PATHS, ...SUBPAGE_PATHS })) {
      test(name, async ({ page }) => {
        await captureNetworkStates(await createDemoDriver(page, language), name, path);
      });
    }

    for (const [name, captureScenario] of Object.entries(SCENARIOS)) {
      test(name, async ({ page }) => captureScenario(await createDemoDriver(page, language)));
    }
  });
}
