import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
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
import type { AppConfig } from "../config/app-config.js";
import { toLoggableError } from "../database/database-errors.js";
import type { Job } from "./job.js";

/** Runs queued and scheduled jobs. Features register their handlers in `onModuleInit`. */
@Injectable()
export class JobWorker implements OnApplicationBootstrap, BeforeApplicationShutdown {
  private readonly sharedTasks: Record<string, Task> = {};
  private readonly dedicatedTasks: Record<string, Task> = {};
  private readonly cronItems: CronItem[] = [];
  private readonly logger = new Logger(JobWorker.name);
  private readonly runners: Runner[] = [];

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
    if (this.config.get("jobConcurrency", { infer: true }) === 0) {
      return;
    }
    await this.startRunner(this.sharedTasks, this.cronItems);
    for (const [name, task] of Object.entries(this.dedicatedTasks)) {
      await this.startRunner({ [name]: task }, []);
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(this.runners.map(runner => runner.stop()));
  }

  private async startRunner(taskList: Record<string, Task>, cronItems: CronItem[]): Promise<void> {
    const runner = await run({
      connectionString: this.config.get("databaseUrl", { infer: true }),
      concurrency: this.config.get("jobConcurrency", { infer: true }),
      noHandleSignals: true,
      taskList,
      parsedCronItems: parseCronItems(cronItems),
      logger: new WorkerLogger(() => (level, message) => {
        if (level === "error" || level === "warning") {
          this.logger.warn(message);
        }
      }),
    });
    this.runners.push(runner);
  }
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
