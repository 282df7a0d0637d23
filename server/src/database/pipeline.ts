import type { Database, Executor } from "./database.js";

// A connection sends each statement at once, without waiting for the result of the previous one.
// PostgreSQL still runs them one after another, in the order in which they were sent.

/**
 * `Promise.all` for statements of one transaction. It rejects with the error of the first that
 * failed: the later ones fail only because that one aborted the transaction.
 */
export async function awaitPipeline<Results extends unknown[] | []>(
  results: Results,
): Promise<{ [Index in keyof Results]: Awaited<Results[Index]> }> {
  await Promise.allSettled(results);
  return Promise.all(results);
}

/**
 * A transaction that sends COMMIT directly behind its last statements, so that their locks are not
 * held while Node reads their results. `sendLastStatements` must send all of them before its first
 * `await`, and each must refuse by raising an SQL error, which turns the COMMIT into a rollback.
 */
export async function runWithPipelinedCommit<Result>(
  database: Database,
  runFirstStatements: (transaction: Executor) => Promise<Result>,
  sendLastStatements: (transaction: Executor, result: Result) => Promise<void>,
): Promise<Result> {
  const { result, lastOutcomes } = await database.transaction(async transaction => {
    const firstResult = await runFirstStatements(transaction);
    return {
      result: firstResult,
      lastOutcomes: Promise.allSettled([sendLastStatements(transaction, firstResult)]),
    };
  });
  const [outcome] = await lastOutcomes;
  if (outcome.status === "rejected") {
    throw outcome.reason;
  }
  return result;
}
