import { expect, it } from "vitest";
import { bookings } from "../../src/database/schema/bookings.js";
import { countStatuses, expectConsistentBookings } from "./support/checks.js";
import { setUpCluster } from "./support/cluster.js";
import { bookForEachVisitor, createTicketRequest, createVisitors } from "./support/fixtures.js";

// Above the capacity, so that the last tickets are contended.
const CONCURRENCY = 250;

const cluster = setUpCluster();

it("confirms exactly 100 of 5,000 visitors who race for a capacity of 100", async () => {
  const visitors = await createVisitors(cluster, 5000);
  const request = await createTicketRequest(cluster, 100);

  const responses = await bookForEachVisitor(cluster, visitors, request, CONCURRENCY);

  expect(countStatuses(responses)).toEqual({ 201: 100, 409: 4900 });
  expect(await cluster.database.$count(bookings)).toBe(100);
  await expectConsistentBookings(cluster);
});
