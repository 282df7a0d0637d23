import { addHours } from "date-fns/addHours";
import { like } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { ATTEMPTS_PER_IP_LIMIT, CODES_PER_IP_LIMIT } from "../../src/auth/sign-in-limits.js";
import { rateLimits } from "../../src/database/schema/rate-limits.js";
import type { RateLimit } from "../../src/rate-limit/rate-limiter.js";
import { createSignInClient } from "../support/sign-in.js";
import { setUpTestInbox } from "../support/test-inbox.js";
import { setUpTestServer, TEST_START_TIME } from "../support/test-server.js";

const inbox = setUpTestInbox();
const server = setUpTestServer(() => ({ smtpUrl: inbox.url, logLevel: "silent" }));
const { requestCode, verifyCode } = createSignInClient(server, inbox);

async function requestCodes(count: number, expectedStatus: number) {
  await Promise.all(Array.from({ length: count }, () => requestCode().expect(expectedStatus)));
}

async function exhaustCounters(limit: RateLimit) {
  await server.database
    .update(rateLimits)
    .set({ points: limit.maxCount })
    .where(like(rateLimits.key, `${limit.name}:%`));
}

describe("sign-in rate limits", () => {
  it("refuses a sixth code for one address within 15 minutes", async () => {
    await requestCodes(5, 204);

    await requestCode().expect(429).expect("retry-after", "900");

    expect(inbox.messages).toHaveLength(5);
  });

  it("refuses a 21st code for one address within a day", async () => {
    for (const hourCount of [1, 2, 3, 4]) {
      await requestCodes(5, 204);
      vi.setSystemTime(addHours(TEST_START_TIME, hourCount));
    }

    const response = await requestCode().expect(429);

    expect(response.body.retryAfterSeconds).toBe(20 * 3600);
  });

  it("serves other visitors on the IP address of one who is limited", async () => {
    await requestCodes(5, 204);
    await requestCodes(20, 429);

    await requestCode("ece@example.com").expect(204);
  });

  it("limits the codes requested from one IP address", async () => {
    await requestCode().expect(204);
    await exhaustCounters(CODES_PER_IP_LIMIT);

    await requestCode("ece@example.com").expect(429);
  });

  it("limits the attempts made from one IP address", async () => {
    await verifyCode("123456").expect(422);
    await exhaustCounters(ATTEMPTS_PER_IP_LIMIT);

    await verifyCode("123456", { email: "ece@example.com" }).expect(429);
  });

  it("does not count requests that failed during a mail outage", async () => {
    await inbox.stop();
    await requestCodes(5, 503);
    await inbox.start();

    await requestCodes(5, 204);

    expect(inbox.messages).toHaveLength(5);
  });
});
