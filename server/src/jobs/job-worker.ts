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
  readonly tasks: Record<string, Task> = {};
  private readonly cronItems: CronItem[] = [];
  private readonly logger = new Logger(JobWorker.name);
  private runner: Runner | undefined;

  constructor(private readonly config: ConfigService<AppConfig, true>) {}

  registerHandler<Payload>(job: Job<Payload>, handler: (payload: Payload) => Promise<void>): void {
    this.registerTask(job.name, payload => handler(job.payloadSchema.parse(payload)));
  }

  /** Runs `handler` on one instance at each time that `cronExpression` matches, in UTC. */
  registerSchedule(name: string, cronExpression: string, handler: () => Promise<void>): void {
    this.registerTask(name, handler);
    this.cronItems.push({ task: name, match: cronExpression, options: { jobKey: name } });
  }

  async onApplicationBootstrap(): Promise<void> {
    const concurrency = this.config.get("jobConcurrency", { infer: true });
    if (concurrency === 0) {
      return;
    }
    this.runner = await run({
      connectionString: this.config.get("databaseUrl", { infer: true }),
      concurrency,
      noHandleSignals: true,
      taskList: this.tasks,
      parsedCronItems: parseCronItems(this.cronItems),
      logger: new WorkerLogger(() => (level, message) => {
        if (level === "error" || level === "warning") {
          this.logger.warn(message);
        }
      }),
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.runner?.stop();
  }

  private registerTask(name: string, handler: (payload: unknown) => Promise<void>): void {
    this.tasks[name] = async payload => {
      try {
        await handler(payload);
      } catch (error) {
        // The queue stores and logs the message, and the original may quote personal data.
        throw new Error(JSON.stringify(toLoggableError(error)));
      }
    };
  }
}
