import { fileURLToPath } from "node:url";
import { execaNode } from "execa";
import getPort from "get-port";
import { runStatement } from "./database";

const BUILD_DIRECTORY = fileURLToPath(new URL("../../server/dist-e2e", import.meta.url));

interface ServerOptions {
  host: string;
  databaseUrl: string;
  smtpUrl: string;
  seedsDemoData: boolean;
  nodeOptions?: string[];
}

export interface TestServer {
  url: string;
  /** Runs the command that an operator uses for the first administrator. */
  createAdministrator(email: string, name: string): Promise<void>;
  /** Enqueues one run of a job that the server otherwise starts on a schedule. */
  triggerScheduledJob(jobName: string): Promise<void>;
  /** `nodeOptions` defaults to those of the first start. */
  restart(nodeOptions?: string[]): Promise<void>;
  stop(): Promise<void>;
}

/** Starts the development entry point, which migrates the database and admits the preview. */
export async function startServer(options: ServerOptions): Promise<TestServer> {
  const { host } = options;
  const port = await getPort({ host });
  const url = `http://${host}:${port}`;
  const env = {
    DATABASE_URL: options.databaseUrl,
    HOST: host,
    JOB_CONCURRENCY: "1",
    LOG_LEVEL: "warn",
    PORT: String(port),
    PUBLIC_URL: url,
    SEED_DEMO_DATA: String(options.seedsDemoData),
    SMTP_URL: options.smtpUrl,
  };
  // The developer's own variables, such as PUSH_WEBHOOK_URL, must not reach the test server.
  const runScript = execaNode({ cwd: BUILD_DIRECTORY, env, extendEnv: false });

  /** Resolves to a function that stops the process. */
  async function startProcess(
    nodeOptions = options.nodeOptions ?? [],
  ): Promise<() => Promise<void>> {
    const subprocess = runScript("dev/main.js", { nodeOptions, reject: false });
    // The server prints its address once it listens.
    await new Promise<void>((resolve, reject) => {
      subprocess.stdout.on("data", chunk => String(chunk).includes(url) && resolve());
      subprocess.then(result => reject(new Error(`The server exited. ${result.message}`)));
    });
    subprocess.stdout.pipe(process.stdout, { end: false });
    subprocess.stderr.pipe(process.stderr, { end: false });
    return async () => {
      subprocess.kill();
      await subprocess;
    };
  }

  let stopProcess = await startProcess();
  return {
    url,
    async createAdministrator(email, name) {
      await runScript("src/commands/create-administrator.js", [email, name]);
    },
    triggerScheduledJob: jobName =>
      runStatement(options.databaseUrl, "select graphile_worker.add_job($1)", [jobName]),
    async restart(nodeOptions) {
      await stopProcess();
      stopProcess = await startProcess(nodeOptions);
    },
    stop: () => stopProcess(),
  };
}
