import { Global, Inject, Module, type OnModuleInit } from "@nestjs/common";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { releaseExpiredJobLocks } from "./job-locks.js";
import { JobWorker } from "./job-worker.js";

@Global()
@Module({ providers: [JobWorker], exports: [JobWorker] })
export class JobsModule implements OnModuleInit {
  constructor(
    @Inject(DATABASE) private readonly database: Database,
    private readonly jobWorker: JobWorker,
  ) {}

  onModuleInit(): void {
    this.jobWorker.registerSchedule("release_expired_job_locks", "* * * * *", () =>
      releaseExpiredJobLocks(this.database),
    );
  }
}
