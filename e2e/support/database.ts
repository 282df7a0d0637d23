import { randomBytes } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import pg from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/meltem";
const SERVER_ENV_FILE = new URL("../../server/.env", import.meta.url);

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Reads `DATABASE_URL` as the development server does: environment, server/.env, default. */
export function readPostgresUrl(): string {
  const fileContent = existsSync(SERVER_ENV_FILE) ? readFileSync(SERVER_ENV_FILE, "utf8") : "";
  const variables: NodeJS.ProcessEnv = { ...parseEnv(fileContent), ...process.env };
  return variables.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Creates an empty database with a random name on the server of `postgresUrl`. */
export async function createTestDatabase(postgresUrl: string): Promise<TestDatabase> {
  const name = `meltem_e2e_${randomBytes(6).toString("hex")}`;
  const maintenanceUrl = replaceDatabaseName(postgresUrl, "postgres");
  await runStatement(maintenanceUrl, `create database ${name} template template0 encoding 'UTF8'`);
  return {
    url: replaceDatabaseName(postgresUrl, name),
    drop: () => runStatement(maintenanceUrl, `drop database ${name} with (force)`),
  };
}

export async function runStatement(
  databaseUrl: string,
  statement: string,
  parameters: string[] = [],
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch(cause => {
    const { host } = new URL(databaseUrl);
    throw new Error(`Cannot connect to PostgreSQL at ${host}. Check DATABASE_URL.`, { cause });
  });
  try {
    await client.query(statement, parameters);
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}
