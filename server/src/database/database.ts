import { Logger } from "@nestjs/common";
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { Pool } from "pg";

// Both end before the app's 10 s request timeout, so that the visitor gets an answer.
const CONNECTION_TIMEOUT_MS = 5000;
const LOCK_TIMEOUT_MS = 3000;
// Releases the locks of an instance that stops responding in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: Pool };

/** The database or a transaction on it. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const logger = new Logger("Database");

export function createDatabase(databaseUrl: string, poolSize: number): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process. The pool emits it for an idle
  // connection, and the client for one that is checked out.
  pool.on("error", logConnectionLoss);
  pool.on("connect", client => client.on("error", logConnectionLoss));
  return drizzle({ client: pool, casing: "snake_case" });
}

function logConnectionLoss(error: Error): void {
  logger.warn(`Connection lost: ${error.message}`);
}

/** The row of a statement that always returns exactly one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
