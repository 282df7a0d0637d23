import { type SQL, sql } from "drizzle-orm";
import { expect } from "vitest";
import { bookings } from "../../../src/database/schema/bookings.js";
import { listCapacityMismatches } from "../../support/capacity-invariant.js";
import type { Cluster } from "./cluster.js";

/** Each acknowledged booking exists exactly once, and booked counts equal the active bookings. */
export async function expectConsistentBookings({ database, loadClient }: Cluster) {
  const rows = await database.select({ id: bookings.id, note: bookings.note }).from(bookings);
  expect(loadClient.acknowledgedBookings).not.toEqual([]);
  for (const { id, note } of loadClient.acknowledgedBookings) {
    expect(rows.filter(row => row.note === note)).toEqual([{ id, note }]);
  }
  expect(await listCapacityMismatches(database)).toEqual([]);
}

export function countStatuses(responses: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

export async function waitForBookingCount({ loadClient }: Cluster, count: number) {
  await expect.poll(() => loadClient.acknowledgedBookings.length).toBeGreaterThanOrEqual(count);
}

export function countJobs({ database }: Cluster, condition?: SQL) {
  return database.$count(sql`graphile_worker.jobs`, condition);
}

export async function listUnmailedBookingCodes({ database, inbox }: Cluster) {
  const rows = await database.select({ code: bookings.code }).from(bookings);
  const mailText = inbox.messages.map(message => message.text).join("\n");
  return rows.map(row => row.code).filter(code => !mailText.includes(code));
}

/** Backdates the current job locks by six minutes, and starts the schedule that releases them. */
export async function expireJobLocks({ database }: Cluster) {
  await database.execute(sql`
    update graphile_worker._private_jobs set locked_at = locked_at - interval '6 minutes'
    where id in (select id from graphile_worker._private_jobs where locked_at is not null for update skip locked)
  `);
  await database.execute(sql`select from graphile_worker.add_job('release_expired_job_locks')`);
}
