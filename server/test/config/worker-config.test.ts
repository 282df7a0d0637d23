import { expect, it } from "vitest";
import { parseConfig } from "../../src/config/app-config.js";
import { createWorkerConfig } from "../../src/worker-processes.js";
import { TEST_ENVIRONMENT } from "../support/test-server.js";

it("divides DATABASE_POOL_SIZE between the workers, rounding up", () => {
  const config = parseConfig({ ...TEST_ENVIRONMENT, DATABASE_POOL_SIZE: "10", PROCESS_COUNT: "4" });

  expect(createWorkerConfig(config, 1).databasePoolSize).toBe(3);
});

it("runs jobs in the first worker only", () => {
  const config = parseConfig({ ...TEST_ENVIRONMENT, JOB_CONCURRENCY: "4", PROCESS_COUNT: "2" });

  expect([1, 2].map(id => createWorkerConfig(config, id).jobConcurrency)).toEqual([4, 0]);
});
