import { defineConfig } from "@playwright/test";
import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];
// Generous, because a timeout only has to end a test that has already failed.
const TEST_TIMEOUT_MS = 180_000;
const STEP_TIMEOUT_MS = 30_000;

function findChromium(): string {
  const paths = CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true }));
  const chromiumPath = process.env.CHROMIUM_PATH || paths.find(path => path !== null);
  if (!chromiumPath) {
    throw new Error(`PATH has none of ${CHROMIUM_COMMANDS.join(", ")}. Set CHROMIUM_PATH.`);
  }
  return chromiumPath;
}

export default defineConfig({
  testDir: "tests",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: TEST_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: STEP_TIMEOUT_MS,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    // A zone far from Istanbul exposes code that depends on the device's own.
    timezoneId: "America/New_York",
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
  },
});
