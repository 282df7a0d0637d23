import { MailDev } from "maildev";
import { z } from "zod";
import { ConfigurationError } from "../src/config/app-config.js";
import { runEntryPoint } from "../src/config/run-entry-point.js";
import { createApp } from "../src/create-app.js";
import { migrateDatabase } from "../src/database/migrate-database.js";
import { DEMO_STAFF } from "./demo/staff.js";
import {
  type DevConfig,
  MAIL_INBOX_HOST,
  type MailInboxPorts,
  parseDevConfig,
} from "./dev-config.js";
import { createDatabaseIfMissing } from "./local-database.js";
import { prettyLogStream } from "./log-stream.js";
import { seedDatabase } from "./seed/seed-database.js";

const portConflictSchema = z.object({ code: z.literal("EADDRINUSE"), port: z.number() });

await runEntryPoint(async () => {
  const config = parseDevConfig(process.env);
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  if (config.mailInbox) {
    await startMailInbox(config.mailInbox);
  }

  const app = await createApp({ ...config, logStream: prettyLogStream });
  if (config.seedsDemoData) {
    await seedDatabase(app);
  }
  app.enableShutdownHooks();
  await app.listen(config.port, config.host).catch(error => {
    throw convertListenError(error, "PORT");
  });
  printSummary(config);
});

async function startMailInbox({ smtpPort, webPort }: MailInboxPorts): Promise<void> {
  const inbox = new MailDev({
    ip: MAIL_INBOX_HOST,
    smtp: smtpPort,
    webIp: MAIL_INBOX_HOST,
    web: webPort,
    silent: true,
  });
  await inbox.start().catch(error => {
    throw convertListenError(error, "MAIL_INBOX_SMTP_PORT and MAIL_INBOX_WEB_PORT");
  });
}

function convertListenError(error: unknown, variableNames: string): unknown {
  const conflict = portConflictSchema.safeParse(error);
  if (!conflict.success) {
    return error;
  }
  return new ConfigurationError(
    `Port ${conflict.data.port} is already in use. Stop the process that uses it, or set ${variableNames}.`,
  );
}

function printSummary({ publicUrl, mailInbox }: DevConfig): void {
  const inboxAddress = mailInbox
    ? `http://${MAIL_INBOX_HOST}:${mailInbox.webPort}`
    : "not started; mail goes to SMTP_URL";
  const lines = [
    `API         ${publicUrl}`,
    `Mail inbox  ${inboxAddress}`,
    "Test logins (the sign-in code arrives by mail):",
    "  any address (visitor)",
    ...DEMO_STAFF.map(({ email, role }) => `  ${email} (${role})`),
  ];
  console.log(lines.join("\n"));
}
