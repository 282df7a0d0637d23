import { addSeconds } from "date-fns/addSeconds";
import { describe, expect, it, vi } from "vitest";
import { rateLimits } from "../../src/database/schema/rate-limits.js";
import { RateLimiter } from "../../src/rate-limit/rate-limiter.js";
import { setUpTestServer, TEST_START_TIME } from "../support/test-server.js";

const server = setUpTestServer();
const LIMIT = { name: "test", maxCount: 1, windowSeconds: 60 };

function consumeAllowance(subject = "deniz@example.com", limit = LIMIT) {
  return server.app.get(RateLimiter).consumeAllowance(limit, subject);
}

describe("RateLimiter", () => {
  it("refuses a request past the limit, with the time until the window ends", async () => {
    await consumeAllowance();
    vi.setSystemTime(addSeconds(TEST_START_TIME, 20));

    await expect(consumeAllowance()).rejects.toMatchObject({
      code: "rate_limited",
      extensions: { retryAfterSeconds: 40 },
    });
  });

  it("admits the subject again when the window ends", async () => {
    await consumeAllowance();
    vi.setSystemTime(addSeconds(TEST_START_TIME, 60));

    await expect(consumeAllowance()).resolves.toBeUndefined();
  });

  it("counts each subject separately", async () => {
    await consumeAllowance("deniz@example.com");

    await expect(consumeAllowance("ece@example.com")).resolves.toBeUndefined();
  });

  it("admits exactly maxCount of many concurrent requests", async () => {
    const limit = { ...LIMIT, maxCount: 3 };

    const results = await Promise.allSettled(
      Array.from({ length: 12 }, () => consumeAllowance("deniz@example.com", limit)),
    );

    expect(results.filter(result => result.status === "fulfilled")).toHaveLength(3);
  });

  it("admits another request after a refund", async () => {
    await consumeAllowance();
    await server.app.get(RateLimiter).refundAllowance(LIMIT, "deniz@example.com");

    await expect(consumeAllowance()).resolves.toBeUndefined();
  });

  it("does not store the subject", async () => {
    await consumeAllowance("deniz@example.com");

    const rows = await server.database.select().from(rateLimits);

    expect(rows).toMatchObject([{ key: expect.not.stringContaining("deniz") }]);
  });

  it("purges only the counters whose window has ended", async () => {
    await consumeAllowance("deniz@example.com");
    vi.setSystemTime(addSeconds(TEST_START_TIME, 60));
    await consumeAllowance("ece@example.com");

    await server.runScheduledJob("purge_rate_limits");

    expect(await server.database.$count(rateLimits)).toBe(1);
  });
});
