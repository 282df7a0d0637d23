import { defineConfig } from "vitest/config";

// The timeouts only end a test that hangs: no test measures a duration.
export default defineConfig({
  test: {
    include: ["test/faults/*.test.ts"],
    globalSetup: "test/support/global-setup.ts",
    fileParallelism: false,
    testTimeout: 600_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 120_000, interval: 50 } },
  },
});
