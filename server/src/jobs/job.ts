import { sql } from "drizzle-orm";
import type { z } from "zod";
import type { Executor } from "../database/database.js";

/** A failed job is retried with exponential backoff, so its handler must be safe to repeat. */
export interface Job<Payload> {
  name: string;
  /** Payloads hold ids, never personal data. */
  payloadSchema: z.ZodType<Payload>;
  /** For a job that waits on a remote host, so that the host's timeouts delay no other job. */
  hasDedicatedWorkers?: boolean;
}

/** With a transaction as `executor`, the job exists only if the transaction commits. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await executor.execute(
    sql`select from graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`,
  );
}
