import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from "@nestjs/common";
import { ConfigService } from "@nestjs/config";
import {
  type CronItem,
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type Task,
} from "graphile-worker";
import type { Pool } from "pg";
import type { AppConfig } from "../config/app-config.js";
import { isTransientDatabaseError, toLoggableError } from "../database/database-errors.js";
import { createPool } from "../database/pool.js";
import type { Job } from "./job.js";

const PREFETCHED_JOBS_PER_WORKER = 4;
/** Returns a prefetched job to the queue well before its lock would count as expired. */
const PREFETCH_TIMEOUT_MS = 60_000;
const REFETCH_DELAY_MS = 500;

const logger = new Logger("JobWorker");

/** Runs queued and scheduled jobs. Features register their handlers in `onModuleInit`. */
@Injectable()
export class JobWorker
  implements OnApplicationBootstrap, BeforeApplicationShutdown, OnApplicationShutdown
{
  private readonly sharedTasks: Record<string, Task> = {};
  private readonly dedicatedTasks: Record<string, Task> = {};
  private readonly cronItems: CronItem[] = [];
  private readonly runners: Runner[] = [];
  private pool: Pool | undefined;

  constructor(private readonly config: ConfigService<AppConfig, true>) {}

  get tasks(): Record<string, Task> {
    return { ...this.sharedTasks, ...this.dedicatedTasks };
  }

  registerHandler<Payload>(job: Job<Payload>, handler: (payload: Payload) => Promise<void>): void {
    const tasks = job.hasDedicatedWorkers ? this.dedicatedTasks : this.sharedTasks;
    tasks[job.name] = createTask(payload => handler(job.payloadSchema.parse(payload)));
  }

  /** Runs `handler` on one instance at each time that `cronExpression` matches, in UTC. */
  registerSchedule(name: string, cronExpression: string, handler: () => Promise<void>): void {
    this.sharedTasks[name] = createTask(handler);
    this.cronItems.push({ task: name, match: cronExpression, options: { jobKey: name } });
  }

  async onApplicationBootstrap(): Promise<void> {
    const concurrency = this.config.get("jobConcurrency", { infer: true });
    if (concurrency === 0) {
      return;
    }
    const dedicatedTasks = Object.entries(this.dedicatedTasks);
    // Each runner keeps one connection for LISTEN. The rest lock jobs and store their results.
    const runnerCount = 1 + dedicatedTasks.length;
    this.pool = createPool(
      this.config.get("databaseUrl", { infer: true }),
      runnerCount + concurrency,
    );
    process.on("unhandledRejection", handleUnhandledRejection);

    await this.startRunner(this.sharedTasks, this.cronItems);
    for (const [name, task] of dedicatedTasks) {
      await this.startRunner({ [name]: task }, []);
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.runners.map(runner => runner.stop()));
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool?.end();
    process.off("unhandledRejection", handleUnhandledRejection);
  }

  private async startRunner(taskList: Record<string, Task>, cronItems: CronItem[]): Promise<void> {
    const concurrency = this.config.get("jobConcurrency", { infer: true });
    const runner = await run({
      pgPool: this.pool,
      concurrency,
      preset: createPrefetchPreset(concurrency * PREFETCHED_JOBS_PER_WORKER),
      noHandleSignals: true,
      taskList,
      parsedCronItems: parseCronItems(cronItems),
      logger: new WorkerLogger(() => (level, message) => {
        if (level === "error" || level === "warning") {
          logger.warn(message);
        }
      }),
    });
    this.runners.push(runner);
  }
}

/**
 * A fetch that finds too few jobs has scanned the other runners' whole backlog. By default each
 * new job triggers one, so a rush would slow down as its backlog grew.
 */
function createPrefetchPreset(size: number): GraphileConfig.Preset {
  const refetchDelay = {
    durationMs: REFETCH_DELAY_MS,
    threshold: size - 1,
    maxAbortThreshold: Infinity,
  };
  return { worker: { localQueue: { size, ttl: PREFETCH_TIMEOUT_MS, refetchDelay } } };
}

function createTask(handler: (payload: unknown) => Promise<void>): Task {
  return async payload => {
    try {
      await handler(payload);
    } catch (error) {
      // The queue stores and logs the message, and the original may quote personal data.
      throw new Error(JSON.stringify(toLoggableError(error)));
    }
  };
}

/**
 * graphile-worker 0.17 does not await the query that stores a job's result, so a connection lost
 * during it would end the process. The job runs again once its lock has expired.
 */
function handleUnhandledRejection(error: unknown): void {
  if (!isTransientDatabaseError(error)) {
    throw error;
  }
  logger.warn({ error: toLoggableError(error) }, "Could not store the result of a job");
}
