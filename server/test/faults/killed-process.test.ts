import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { SEND_MAIL_JOB } from "../../src/notifications/delivery-jobs.js";
import {
  countJobs,
  countStatuses,
  expectConsistentBookings,
  expireJobLocks,
  listUnmailedBookingCodes,
  waitForBookingCount,
} from "./support/checks.js";
import { setUpCluster } from "./support/cluster.js";
import {
  bookForEachVisitor,
  createBookings,
  createTicketRequest,
  createVisitors,
} from "./support/fixtures.js";
import { NO_RESPONSE } from "./support/load-client.js";

const cluster = setUpCluster();

function countLockedMailJobs() {
  return countJobs(cluster, sql`task_identifier = ${SEND_MAIL_JOB.name} and locked_at is not null`);
}

it("books once per idempotency key when a process is killed and its clients retry", async () => {
  const visitors = await createVisitors(cluster, 200);
  // With spare capacity, a duplicate would be stored and not refused.
  const request = await createTicketRequest(cluster, 1000);
  const responses = bookForEachVisitor(cluster, visitors, request);
  await waitForBookingCount(cluster, 50);

  await cluster.servers[0].stop("SIGKILL");

  expect(countStatuses(await responses)).toEqual({ 201: 200 });
  expect(cluster.loadClient.statuses).toContain(NO_RESPONSE);
  // The kill rarely falls between a commit and its response, so every key is also sent again.
  expect(countStatuses(await bookForEachVisitor(cluster, visitors, request))).toEqual({ 201: 200 });
  await expectConsistentBookings(cluster);
});

it("sends the mail that a killed process had locked, once the locks expire", async () => {
  cluster.smtpProxy.isUnresponsive = true;
  await createBookings(cluster, 30);
  await expect.poll(countLockedMailJobs).toBeGreaterThan(0);
  await cluster.stopServers("SIGKILL");
  expect(await countLockedMailJobs()).toBeGreaterThan(0);
  cluster.smtpProxy.isUnresponsive = false;

  await expireJobLocks(cluster);
  cluster.servers[0] = await cluster.startServer();

  await expect.poll(() => listUnmailedBookingCodes(cluster)).toEqual([]);
  await expectConsistentBookings(cluster);
});
