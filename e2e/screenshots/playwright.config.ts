import { defineConfig } from "@playwright/test";
import baseConfig from "../playwright.config";

export default defineConfig(baseConfig, {
  testDir: ".",
  outputDir: "output/failures",
  globalSetup: "./demo/globalSetup.ts",
  // The workers share one server, and each idles while its page settles.
  workers: "100%",
  // One test takes all the screenshots of a screen, to load the app only once.
  timeout: 600_000,
});
