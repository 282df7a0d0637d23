import cluster from "node:cluster";
import type { AppConfig } from "./config/app-config.js";

export const SHUTDOWN_SIGNALS = ["SIGINT", "SIGTERM"];

/**
 * Runs the entry point again in `processCount` workers, which share one port. When one exits, the
 * others are stopped too, so that the supervisor sees the failure and restarts the instance.
 */
export function startWorkerProcesses(processCount: number): void {
  const workers = [cluster.fork()];
  let isStopping = false;

  // The first worker starts alone, so that no request is answered before the jobs run.
  cluster.once("listening", () => {
    if (!isStopping) {
      workers.push(...Array.from({ length: processCount - 1 }, () => cluster.fork()));
    }
  });

  function stopWorkers(): void {
    isStopping = true;
    for (const worker of workers) {
      worker.process.kill("SIGTERM");
    }
  }
  for (const signal of SHUTDOWN_SIGNALS) {
    process.on(signal, stopWorkers);
  }
  cluster.on("exit", (_worker, exitCode, signal) => {
    // A worker that is still starting has no shutdown hook yet, so the signal itself ends it.
    if (exitCode !== 0 && !SHUTDOWN_SIGNALS.includes(signal)) {
      process.exitCode = 1;
    }
    stopWorkers();
  });
}

/** Each worker gets a share of the instance's connections, and the first one runs its jobs. */
export function createWorkerConfig(config: AppConfig, workerId: number): AppConfig {
  return {
    ...config,
    databasePoolSize: Math.ceil(config.databasePoolSize / config.processCount),
    browsingPoolSize: Math.ceil(config.browsingPoolSize / config.processCount),
    jobConcurrency: workerId === 1 ? config.jobConcurrency : 0,
  };
}
