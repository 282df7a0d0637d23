import cluster from "node:cluster";
import { type AppConfig, parseConfig } from "./config/app-config.js";
import { assertProductionConfig } from "./config/production-config.js";
import { runEntryPoint } from "./config/run-entry-point.js";
import { assertDatabaseMigrated } from "./database/migrate-database.js";
import { createWorkerConfig, SHUTDOWN_SIGNALS, startWorkerProcesses } from "./worker-processes.js";

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  if (cluster.worker) {
    await startServer(createWorkerConfig(config, cluster.worker.id));
  } else {
    assertProductionConfig(config);
    await assertDatabaseMigrated(config.databaseUrl);
    startWorkerProcesses(config.processCount);
  }
});

async function startServer(config: AppConfig): Promise<void> {
  // Imported here, so that the primary process does not load the application.
  const { createApp } = await import("./create-app.js");
  const app = await createApp(config);
  // Without `useProcessExit`, a graceful shutdown would end by its signal instead of exit code 0.
  app.enableShutdownHooks(SHUTDOWN_SIGNALS, { useProcessExit: true });
  await app.listen(config.port, config.host);
}
