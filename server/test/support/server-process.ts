import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, open, readFile, rm } from "node:fs/promises";
import { createServer, type Server } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { z } from "zod";
import { resolveServerPath } from "../../src/config/server-path.js";

const HOST = "127.0.0.1";
const START_TIMEOUT_MS = 120_000;
const START_POLL_INTERVAL_MS = 100;

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Null while the process runs, and if a signal ended it. */
  getExitCode: () => number | null;
  /** Sends `signal`, waits for the exit, and returns everything that the process printed. */
  stop: (signal?: NodeJS.Signals) => Promise<string>;
}

/** Starts the build in dist/. A setting that `environment` omits keeps its production default. */
export function startProductionServer(
  databaseUrl: string,
  smtpUrl: string,
  environment: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  return startServerProcess(["--enable-source-maps", resolveServerPath("dist/main.js")], {
    DATABASE_URL: databaseUrl,
    MAIL_FROM: "Meltem <bookings@meltem.example>",
    NODE_ENV: "production",
    PUBLIC_URL: "https://meltem.example",
    SMTP_URL: smtpUrl,
    ...environment,
  });
}

/** Starts a Node process that listens on `HOST` and `PORT`, and waits until it answers. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<ServerProcess> {
  const port = await findFreePort();
  const logDirectory = await mkdtemp(path.join(tmpdir(), "meltem-server-"));
  const logPath = path.join(logDirectory, "server.log");
  const logFile = await open(logPath, "w");
  const child = spawn(process.execPath, nodeArguments, {
    env: { NODE_OPTIONS: process.env.NODE_OPTIONS, ...environment, HOST, PORT: String(port) },
    stdio: ["ignore", logFile.fd, logFile.fd],
  });
  const output = once(child, "exit")
    .then(() => readFile(logPath, "utf8"))
    .finally(() => rm(logDirectory, { recursive: true }));
  await logFile.close();

  function stopProcess(signal: NodeJS.Signals = "SIGTERM"): Promise<string> {
    child.kill(signal);
    return output;
  }

  const url = `http://${HOST}:${port}`;
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      throw new Error(`${url} did not start:\n${await stopProcess("SIGKILL")}`);
    }
    await setTimeout(START_POLL_INTERVAL_MS);
  }
  return { url, pid: child.pid, getExitCode: () => child.exitCode, stop: stopProcess };
}

export async function isResponding(url: string): Promise<boolean> {
  const [{ status }] = await Promise.allSettled([fetch(`${url}/health`, { method: "HEAD" })]);
  return status === "fulfilled";
}

export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, HOST), "listening");
  return z.object({ port: z.number() }).parse(server.address()).port;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), "close");
  return port;
}
