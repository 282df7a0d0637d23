import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import {
  countJobs,
  countStatuses,
  expectConsistentBookings,
  listUnmailedBookingCodes,
} from "./support/checks.js";
import { setUpCluster } from "./support/cluster.js";
import { createBookings } from "./support/fixtures.js";

const cluster = setUpCluster();

it("takes bookings while SMTP is down, and mails each of them once when it returns", async () => {
  await cluster.inbox.stop();
  const responses = await createBookings(cluster, 30);
  await expect.poll(() => countJobs(cluster, sql`last_error like '%SMTP_URL%'`)).toBe(30);

  await cluster.inbox.start();

  expect(countStatuses(responses)).toEqual({ 201: 30 });
  await expect.poll(() => listUnmailedBookingCodes(cluster)).toEqual([]);
  expect(cluster.inbox.messages).toHaveLength(30);
  await expectConsistentBookings(cluster);
});
