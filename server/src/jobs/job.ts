import { sql } from "drizzle-orm";
import type { z } from "zod";
import type { Executor } from "../database/database.js";
import { PreparedStatement } from "../database/prepared-statement.js";

/** A failed job is retried with exponential backoff, so its handler must be safe to repeat. */
export interface Job<Payload> {
  name: string;
  /** Payloads hold ids, never personal data. */
  payloadSchema: z.ZodType<Payload>;
  /** For a job that waits on a remote host, so that the host's timeouts delay no other job. */
  hasDedicatedWorkers?: boolean;
}

const addJobStatement = new PreparedStatement("enqueue_job", executor =>
  executor
    .select({ id: sql`id` })
    .from(
      sql`graphile_worker.add_job(${sql.placeholder("name")}, ${sql.placeholder("payload")}::json)`,
    ),
);

/** With a transaction as `executor`, the job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await addJobStatement.execute(executor, { name: job.name, payload: JSON.stringify(payload) });
}
