import { parseDatabaseUrl } from "../config/app-config.js";
import { runEntryPoint } from "../config/run-entry-point.js";
import { migrateDatabase } from "../database/migrate-database.js";

await runEntryPoint(async () => {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log("The database is up to date.");
});
