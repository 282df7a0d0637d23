import supertest from "supertest";
import { beforeEach, inject } from "vitest";
import { createDatabase, type Database } from "../../../src/database/database.js";
import { type ServerProcess, startProductionServer } from "../../support/server-process.js";
import { TcpProxy } from "../../support/tcp-proxy.js";
import { createTestDatabase } from "../../support/test-database.js";
import { TestInbox } from "../../support/test-inbox.js";
import { LoadClient } from "./load-client.js";

const TEST_POOL_SIZE = 4;

/** Two production instances, of two workers each, that share one database and one SMTP server. */
export class Cluster {
  /** The test's own connections, which bypass `databaseProxy`. */
  database!: Database;
  databaseProxy!: TcpProxy;
  /** The `DATABASE_URL` of the processes. */
  databaseUrl!: string;
  inbox!: TestInbox;
  smtpProxy!: TcpProxy;
  servers!: [ServerProcess, ServerProcess];
  loadClient!: LoadClient;

  createClient() {
    return supertest.agent(this.servers[0].url);
  }

  startServer() {
    return startProductionServer(this.databaseUrl, this.smtpProxy.url, { PROCESS_COUNT: "2" });
  }

  /** Returns the output of both processes. */
  async stopServers(signal: NodeJS.Signals) {
    const outputs = await Promise.all(this.servers.map(server => server.stop(signal)));
    return outputs.join("");
  }
}

/**
 * Gives each test new processes and an empty database. They run on the real clock. The database
 * proxy slows every query, so they connect through it only with `usesDatabaseProxy`.
 */
export function setUpCluster({ usesDatabaseProxy = false } = {}) {
  const cluster = new Cluster();

  beforeEach(async () => {
    const testDatabase = await createTestDatabase(inject("templateDatabaseName"));
    cluster.database = createDatabase(testDatabase.url, TEST_POOL_SIZE);
    cluster.databaseProxy = await TcpProxy.start(testDatabase.url);
    cluster.databaseUrl = usesDatabaseProxy ? cluster.databaseProxy.url : testDatabase.url;
    cluster.inbox = new TestInbox();
    await cluster.inbox.start();
    cluster.smtpProxy = await TcpProxy.start(cluster.inbox.url);

    return async () => {
      await cluster.smtpProxy.stop();
      await cluster.inbox.stop();
      await cluster.databaseProxy.stop();
      await cluster.database.$client.end();
      await testDatabase.drop();
    };
  });

  beforeEach(async () => {
    cluster.servers = await Promise.all([cluster.startServer(), cluster.startServer()]);
    cluster.loadClient = new LoadClient(cluster.servers);
    return () => cluster.stopServers("SIGKILL");
  });

  return cluster;
}
