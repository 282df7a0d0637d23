import { Logger } from "@nestjs/common";
import { Pool } from "pg";

// Both end before the app's 10 s request timeout, so that the visitor gets an answer.
const CONNECTION_TIMEOUT_MS = 5000;
const LOCK_TIMEOUT_MS = 3000;
// Releases the locks of an instance that stops responding in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
// Frees a connection whose server vanished without closing it, as in a failover.
const QUERY_TIMEOUT_MS = 30_000;

const logger = new Logger("Database");

export function createPool(databaseUrl: string, poolSize: number): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool emits it for an idle
  // connection, and the client for one that is checked out.
  pool.on("error", logConnectionLoss);
  pool.on("connect", client => client.on("error", logConnectionLoss));
  return pool;
}

function logConnectionLoss(error: Error): void {
  logger.warn(`Connection lost: ${error.message}`);
}
