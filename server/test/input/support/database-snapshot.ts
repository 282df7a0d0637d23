import { sql } from "drizzle-orm";
import type { TestServer } from "../../support/test-server.js";

// A refused sign-in must count against these: limits, attempts and single-use codes.
const ATTEMPT_TABLES = ["rate_limits", "sign_in_codes", "authorization_codes"];

/** Returns a function that reads a hash of each table, the job queue included. */
export async function createSnapshotReader({ database }: TestServer) {
  const { rows } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables
        where schemaname = 'public' and tablename not in ${ATTEMPT_TABLES} order by 1`,
  );
  const columns = [...rows.map(row => row.name), "graphile_worker.jobs"].map(
    name =>
      `(select md5(string_agg(entry::text, '' order by entry::text)) from ${name} entry) as "${name}"`,
  );
  const statement = { name: "read_snapshot", text: `select ${columns.join(", ")}` };
  return async () => (await database.$client.query(statement)).rows;
}
