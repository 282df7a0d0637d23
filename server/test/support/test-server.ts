import { setTimeout } from "node:timers/promises";
import type { NestFastifyApplication } from "@nestjs/platform-fastify";
import { sql } from "drizzle-orm";
import { Logger, runOnce } from "graphile-worker";
import supertest from "supertest";
import { beforeAll, beforeEach, inject, vi } from "vitest";
import { type AppConfig, parseConfig } from "../../src/config/app-config.js";
import { createApp } from "../../src/create-app.js";
import type { Database } from "../../src/database/database.js";
import { DATABASE } from "../../src/database/database.module.js";
import { JobWorker } from "../../src/jobs/job-worker.js";
import { createTestDatabase } from "./test-database.js";

const JOB_POLL_INTERVAL_MS = 5;

/** The time at which every test starts: Tuesday noon in Istanbul. */
export const TEST_START_TIME = new Date("2027-06-01T12:00:00+03:00");

export const TEST_ENVIRONMENT = {
  DATABASE_URL: "postgres://localhost/meltem",
  JOB_CONCURRENCY: "0",
  LOG_LEVEL: "error",
  MAIL_FROM: "Meltem <bookings@meltem.example>",
  PUBLIC_URL: "https://meltem.example",
  // Port 0 accepts no connection. A test that sends mail overrides `smtpUrl`.
  SMTP_URL: "smtp://127.0.0.1:0",
};

export class TestServer {
  app!: NestFastifyApplication;
  database!: Database;

  /** An HTTP client that is not signed in. */
  createClient() {
    return supertest.agent(this.app.getHttpServer());
  }

  /** Runs the queued jobs, failed ones included, and those that they enqueue. */
  async runQueuedJobs() {
    await this.database.execute(
      sql`select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())`,
    );
    await runOnce({
      pgPool: this.database.$client,
      taskList: this.app.get(JobWorker).tasks,
      noHandleSignals: true,
      logger: new Logger(() => () => undefined),
    });
    // `runOnce` resolves before it has stored the last job's result, which unlocks the job.
    while (await this.database.$count(sql`graphile_worker.jobs`, sql`locked_at is not null`)) {
      await setTimeout(JOB_POLL_INTERVAL_MS);
    }
  }

  async runScheduledJob(name: string) {
    await this.database.execute(sql`select from graphile_worker.add_job(${name})`);
    await this.runQueuedJobs();
  }

  async clearDatabase() {
    const { rows } = await this.database.execute<{ tablename: string }>(
      sql`select tablename from pg_tables where schemaname = 'public'`,
    );
    const tableNames = rows.map(row => row.tablename).join(", ");
    await this.database.execute(sql.raw(`truncate ${tableNames}, graphile_worker._private_jobs`));
  }
}

/**
 * Starts the application on its own database for one test file. Each test starts with empty
 * tables, and with `Date` stopped at `TEST_START_TIME`; `vi.setSystemTime` moves it.
 */
export function setUpTestServer(getConfigOverrides: () => Partial<AppConfig> = () => ({})) {
  const server = new TestServer();

  beforeAll(async () => {
    const testDatabase = await createTestDatabase(inject("templateDatabaseName"));
    server.app = await createApp({
      ...parseConfig(TEST_ENVIRONMENT),
      databaseUrl: testDatabase.url,
      catalogueCacheTtlMs: 1,
      ...getConfigOverrides(),
    });
    server.database = server.app.get(DATABASE);
    await server.app.listen(0, "127.0.0.1");

    return async () => {
      await server.app.close();
      await testDatabase.drop();
    };
  });

  beforeEach(async () => {
    vi.setSystemTime(TEST_START_TIME);
    await server.clearDatabase();
  });

  return server;
}
