import { expect, type Page, test } from "@playwright/test";
import { en } from "../../admin/src/locales/en";
import { tr } from "../../admin/src/locales/tr";
import { type Language, NOW, readDemo, resolveIds } from "./demo/demo";
import { PageRecorder } from "./support/PageRecorder";
import { REGULAR_VIEWPORT } from "./support/phones";

const LAPTOP_VIEWPORT = { width: 1440, height: 900 };
const LANGUAGES: Language[] = ["en", "tr"];
/** The pages that the navigation does not link to. */
const SUBPAGE_PATHS = {
  "service-list": "/bookings/service-list",
  "room-types": "/rooms/{Meltem Palas}/types",
  venue: "/venues/{İskele Balık}",
  event: "/events/{Paint a Clay Fish}",
  programme: "/programmes/{Meltem Regatta}",
  article: "/articles/{Up to the Windmills}",
  amenity: "/amenities/new",
};

async function openConsole(page: Page, language: Language, path: string): Promise<void> {
  const { apiUrl, catalogueIds, staffCookies } = readDemo();
  await page.context().addCookies([staffCookies[language]]);
  await page.goto(`${apiUrl}/admin${resolveIds(path, catalogueIds)}`);
  await page.locator("h1").waitFor();
}

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

for (const language of LANGUAGES) {
  test.describe(`console ${language}`, () => {
    test.use({ viewport: LAPTOP_VIEWPORT, locale: language });
    const filePrefix = `console/${language}`;

    test("sign-in", async ({ page }) => {
      const recorder = new PageRecorder(page, filePrefix);
      await page.goto(`${readDemo().apiUrl}/admin`);
      await page.locator("h1").waitFor();
      await recorder.takeScreenshot("sign-in");
    });

    test("sections", async ({ page }) => {
      const recorder = new PageRecorder(page, filePrefix);
      await openConsole(page, language, "/");
      for (const link of await page.locator("nav a").all()) {
        await link.click();
        await expect(link).toHaveAttribute("aria-current", "page");
        await recorder.takeScreenshot(
          String(await link.getAttribute("href")).replace("/admin/", ""),
        );
      }
    });

    test("subpages", async ({ page }) => {
      const recorder = new PageRecorder(page, filePrefix);
      for (const [name, path] of Object.entries(SUBPAGE_PATHS)) {
        await openConsole(page, language, path);
        await recorder.takeScreenshot(name);
      }
    });

    test("dialogs", async ({ page }) => {
      const recorder = new PageRecorder(page, filePrefix);
      const { bookings, rooms, team } = { en, tr }[language];
      const buttonNames = {
        bookings: bookings.create.title,
        rooms: rooms.edit.action,
        team: team.invite.title,
      };
      for (const [section, name] of Object.entries(buttonNames)) {
        await openConsole(page, language, `/${section}`);
        await page.getByRole("button", { name, exact: true }).click();
        await page.getByRole("dialog").waitFor();
        await recorder.takeScreenshot(`${section}-dialog`);
      }
    });

    test("check-in-phone", async ({ page }) => {
      const recorder = new PageRecorder(page, filePrefix);
      await page.setViewportSize(REGULAR_VIEWPORT);
      await openConsole(page, language, "/check-in");
      await recorder.takeScreenshot("check-in-phone");
    });
  });
}
