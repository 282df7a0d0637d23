import { parseConfig } from "./config/app-config.js";
import { assertProductionConfig } from "./config/production-config.js";
import { runEntryPoint } from "./config/run-entry-point.js";
import { createApp } from "./create-app.js";
import { assertDatabaseMigrated } from "./database/migrate-database.js";

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  assertProductionConfig(config);
  await assertDatabaseMigrated(config.databaseUrl);

  const app = await createApp(config);
  // `process.exit` lets the logger flush its last lines, which dying by the signal does not.
  app.enableShutdownHooks(["SIGINT", "SIGTERM"], { useProcessExit: true });
  await app.listen(config.port, config.host);
});
