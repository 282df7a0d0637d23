import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import { type Client, DatabaseError } from "pg";
import { ConfigurationError } from "../config/app-config.js";
import { resolveServerPath } from "../config/server-path.js";
import { connectClient } from "./connect-client.js";

const MIGRATION_CONFIG = { migrationsFolder: resolveServerPath("drizzle") };
const UNDEFINED_TABLE_SQLSTATE = "42P01";

/** Applies the pending migrations of the application and of the job queue. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await migrate(drizzle({ client }), MIGRATION_CONFIG);
  } finally {
    await client.end();
  }
  await runMigrations({ connectionString: databaseUrl });
}

/** A database that is ahead of this release passes, so that an upgrade can be rolled back. */
export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  const appliedCount = await countAppliedMigrations(client).finally(() => client.end());
  const requiredCount = readMigrationFiles(MIGRATION_CONFIG).length;
  if (appliedCount < requiredCount) {
    throw new ConfigurationError(
      `Database ${client.database} has ${appliedCount} of ${requiredCount} migrations. Run "npm run migrate".`,
    );
  }
}

async function countAppliedMigrations(client: Client): Promise<number> {
  try {
    return (await client.query("select from drizzle.__drizzle_migrations")).rows.length;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE) {
      return 0;
    }
    throw error;
  }
}
