import { DatabaseError, escapeIdentifier } from "pg";
import { ConfigurationError } from "../src/config/app-config.js";
import { connectClient } from "../src/database/connect-client.js";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/meltem";

const MISSING_DATABASE_SQLSTATE = "3D000";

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

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await hasDatabase(databaseUrl)) {
    return;
  }
  const { host, pathname } = new URL(databaseUrl);
  const name = escapeIdentifier(decodeURIComponent(pathname.slice(1)));
  try {
    await runMaintenanceStatement(
      databaseUrl,
      `create database ${name} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    if (error instanceof DatabaseError) {
      throw new ConfigurationError(
        `Cannot create database ${name} at ${host} (${error.message}). Check DATABASE_URL.`,
      );
    }
    throw error;
  }
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
    return true;
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    if (cause instanceof DatabaseError && cause.code === MISSING_DATABASE_SQLSTATE) {
      return false;
    }
    throw error;
  }
}
