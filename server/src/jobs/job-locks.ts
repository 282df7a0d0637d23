import { sql } from "drizzle-orm";
import type { Executor } from "../database/database.js";

/** Longer than any job runs. The queue's own timeout is fixed at four hours. */
const JOB_LOCK_TIMEOUT_MINUTES = 5;

/**
 * Requeues the jobs of a worker that was killed, or that lost its connection before it could store
 * a result. The database's clock set `locked_at`, so it also measures the timeout.
 */
export async function releaseExpiredJobLocks(executor: Executor): Promise<void> {
  await executor.execute(sql`
    select from graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_at < now() - make_interval(mins => ${JOB_LOCK_TIMEOUT_MINUTES})
    ))
  `);
}
