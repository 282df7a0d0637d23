import { connectClient } from "./connect-client.js";
import { createDatabase, type Database } from "./database.js";

const POOL_SIZE = 1;

/** For a command: opens the database, runs `task` and closes it. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  task: (database: Database) => Promise<Result>,
): Promise<Result> {
  // Unlike the pool, this reports an unreachable database in one line.
  const client = await connectClient(databaseUrl);
  await client.end();

  const database = createDatabase(databaseUrl, POOL_SIZE);
  try {
    return await task(database);
  } finally {
    await database.$client.end();
  }
}
