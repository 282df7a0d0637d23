import { Module, type OnModuleInit } from "@nestjs/common";
import { JobWorker } from "../jobs/job-worker.js";
import { RateLimiter } from "./rate-limiter.js";

@Module({ providers: [RateLimiter], exports: [RateLimiter] })
export class RateLimitModule implements OnModuleInit {
  constructor(
    private readonly jobWorker: JobWorker,
    private readonly rateLimiter: RateLimiter,
  ) {}

  onModuleInit(): void {
    this.jobWorker.registerSchedule("purge_rate_limits", "7 * * * *", () =>
      this.rateLimiter.deleteExpiredCounters(new Date()),
    );
  }
}
