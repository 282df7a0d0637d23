import { expect, it } from "vitest";
import {
  countStatuses,
  expectConsistentBookings,
  expireJobLocks,
  listUnmailedBookingCodes,
  waitForBookingCount,
} from "./support/checks.js";
import { setUpCluster } from "./support/cluster.js";
import { createBookings } from "./support/fixtures.js";

const cluster = setUpCluster({ usesDatabaseProxy: true });

function listHealthStatuses() {
  return Promise.all(
    cluster.servers.map(
      async ({ url }) => (await fetch(`${url}/health`, { method: "HEAD" })).status,
    ),
  );
}

it("answers 503 while the database is unreachable, and recovers without a restart", async () => {
  const { databaseProxy, loadClient } = cluster;
  const responses = createBookings(cluster, 250);

  for (const bookingCount of [30, 80, 130]) {
    await waitForBookingCount(cluster, bookingCount);
    databaseProxy.isRefusing = true;
    databaseProxy.cutConnections();
    expect(await listHealthStatuses()).toEqual([503, 503]);
    databaseProxy.isRefusing = false;
  }

  expect(countStatuses(await responses)).toEqual({ 201: 250 });
  expect(loadClient.statuses).toEqual(new Set([201, 503]));
  expect(await listHealthStatuses()).toEqual([200, 200]);
  // A job stays locked if the cut lost the result of the query that locked it.
  await expireJobLocks(cluster);
  await expect.poll(() => listUnmailedBookingCodes(cluster)).toEqual([]);
  await expectConsistentBookings(cluster);
});

it("keeps running jobs after connections are cut while it stores their results", async () => {
  const { databaseProxy } = cluster;
  // The name of the queue's prepared statement.
  databaseProxy.cutPattern = /complete_job/;
  await createBookings(cluster, 20);
  await expect.poll(() => databaseProxy.patternMatchCount).toBeGreaterThanOrEqual(4);

  databaseProxy.cutPattern = undefined;
  await createBookings(cluster, 20);

  await expect.poll(() => listUnmailedBookingCodes(cluster)).toEqual([]);
  expect(await listHealthStatuses()).toEqual([200, 200]);
  await expectConsistentBookings(cluster);
});
