import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import { resolveServerPath } from "../config/server-path.js";
import { connectClient } from "./connect-client.js";

/** Applies the pending migrations of the application and of the job queue. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await migrate(drizzle({ client }), { migrationsFolder: resolveServerPath("drizzle") });
  } finally {
    await client.end();
  }
  await runMigrations({ connectionString: databaseUrl });
}
