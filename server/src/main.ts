import { parseConfig } from "./config/app-config.js";
import { assertProductionConfig } from "./config/production-config.js";
import { runEntryPoint } from "./config/run-entry-point.js";
import { createApp } from "./create-app.js";
import { connectClient } from "./database/connect-client.js";

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  assertProductionConfig(config);
  const client = await connectClient(config.databaseUrl);
  await client.end();

  const app = await createApp(config);
  app.enableShutdownHooks();
  await app.listen(config.port, config.host);
});
