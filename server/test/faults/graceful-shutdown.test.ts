import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { eventSessions } from "../../src/database/schema/events.js";
import { isResponding } from "../support/server-process.js";
import {
  countStatuses,
  expectConsistentBookings,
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

function countBlockedQueries() {
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;
  return cluster.database.$count(sql`pg_stat_activity`, isBlocked);
}

it("loses no booking and repeats no mail when a process gets SIGTERM under load", async () => {
  const responses = createBookings(cluster, 200);
  await waitForBookingCount(cluster, 60);

  const output = await cluster.servers[0].stop("SIGTERM");

  expect(output).not.toContain('"status":500');
  expect(countStatuses(await responses)).toEqual({ 201: 200 });
  await expect.poll(() => listUnmailedBookingCodes(cluster)).toEqual([]);
  expect(cluster.inbox.messages).toHaveLength(200);
  await expectConsistentBookings(cluster);
});

it("answers the requests in progress before it exits", async () => {
  const [stoppingServer, remainingServer] = cluster.servers;
  const visitors = await createVisitors(cluster, 6);
  const request = await createTicketRequest(cluster, 6);

  // The lock keeps the requests in progress until the process has stopped listening.
  const { responses, exit } = await cluster.database.transaction(async transaction => {
    await transaction.select().from(eventSessions).for("no key update");
    const responses = bookForEachVisitor(cluster, visitors, request);
    await expect.poll(countBlockedQueries).toBeGreaterThanOrEqual(6);
    cluster.servers[0] = remainingServer;
    const exit = stoppingServer.stop("SIGTERM");
    await expect.poll(() => isResponding(stoppingServer.url)).toBe(false);
    return { responses, exit };
  });
  await exit;

  expect(countStatuses(await responses)).toEqual({ 201: 6 });
  expect(cluster.loadClient.statuses).not.toContain(NO_RESPONSE);
  await expectConsistentBookings(cluster);
});
