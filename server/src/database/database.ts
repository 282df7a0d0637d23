import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import type { Pool, PoolClient } from "pg";
import { isConnectionError } from "./database-errors.js";
import { createPool } from "./pool.js";

const CASING = "snake_case";

export type Database = NodePgDatabase & { $client: Pool };

/** The database or a transaction on it. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

// Each Drizzle instance caches the column names, so a connection keeps its instance.
const clientDatabases = new WeakMap<PoolClient, NodePgDatabase>();

export function createDatabase(databaseUrl: string, poolSize: number): Database {
  const pool = createPool(databaseUrl, poolSize);
  const database = drizzle({ client: pool, casing: CASING });

  // On a pool, Drizzle 0.45 never releases the client if BEGIN fails, so outages drain the pool.
  database.transaction = async (callback, config) => {
    const client = await pool.connect();
    try {
      const result = await getClientDatabase(client).transaction(callback, config);
      client.release();
      return result;
    } catch (error) {
      // `true` closes the connection, whose transaction is still open if ROLLBACK timed out.
      client.release(isConnectionError(error));
      throw error;
    }
  };
  return database;
}

function getClientDatabase(client: PoolClient): NodePgDatabase {
  const database = clientDatabases.get(client) ?? drizzle({ client, casing: CASING });
  clientDatabases.set(client, database);
  return database;
}

/** The row of a statement that always returns exactly one, such as `INSERT … RETURNING`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}
