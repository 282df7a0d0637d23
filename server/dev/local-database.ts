import { connectClient } from "../src/database/connect-client.js";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/meltem";

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the same server, and returns its row count. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
  parameters: string[] = [],
): Promise<number> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, "postgres"));
  try {
    const result = await client.query(statement, parameters);
    return result.rowCount ?? 0;
  } finally {
    await client.end();
  }
}
