import * as api from "@meltem/api-client";
import { expect, type Page } from "@playwright/test";
import { test } from "../support/fixtures";
import { getButton, pressButton } from "../support/interactions";

const FRAME_DURATION_MS = 16;
const FRAME_COUNT_BETWEEN_TAPS = 15;
/** The clock can only be paused at a time that it has not reached. */
const PAUSE_OFFSET_MS = 60_000;

/** The page's clock is paused, so that the interval is the same on a slow machine. */
async function doubleTapButton(page: Page, name: string): Promise<void> {
  await getButton(page, name).hover();
  await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
  await page.mouse.down();
  await page.mouse.up();
  for (let frame = 0; frame < FRAME_COUNT_BETWEEN_TAPS; frame++) {
    await page.clock.runFor(FRAME_DURATION_MS);
    // Forces a layout, which a sheet needs before it can open.
    await page.screenshot();
  }
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test("a double tap does not press the button that a sheet puts under the finger", async ({
  page,
  openApp,
  visitor,
}) => {
  await openApp("/account/delete", visitor);

  await doubleTapButton(page, "Delete account");

  await expect(getButton(page, "Delete for good")).toBeEnabled();
  expect((await api.getAccount(visitor)).data.email).toBe(visitor.email);
});

test("a double tap does not press the button that the next screen puts under the finger", async ({
  page,
  openApp,
  visitor,
}) => {
  await openApp("/account", visitor);
  await pressButton(page, "Privacy notice");

  await doubleTapButton(page, "Back");

  await expect(page.getByRole("heading", { name: "Account" })).toBeVisible();
});
