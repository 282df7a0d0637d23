import { Controller, Get, Inject } from "@nestjs/common";
import {
  type HealthCheckResult,
  HealthCheckService,
  type HealthIndicatorResult,
  HealthIndicatorService,
} from "@nestjs/terminus";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { Public } from "../access/access.decorators.js";
import { Responds } from "../common/responds.decorator.js";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";

const healthSchema = z.object({ status: z.string() }).meta({ id: "Health" });

@Public()
@Controller("health")
export class HealthController {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly healthIndicatorService: HealthIndicatorService,
    @Inject(DATABASE) private readonly database: Database,
  ) {}

  /** Answers 503 while the database is unreachable and during shutdown. */
  @Get()
  @Responds(healthSchema)
  getHealth(): Promise<HealthCheckResult> {
    return this.healthCheckService.check([() => this.checkDatabase()]);
  }

  private async checkDatabase(): Promise<HealthIndicatorResult> {
    const indicator = this.healthIndicatorService.check("database");
    try {
      await this.database.execute(sql`select 1`);
      return indicator.up();
    } catch {
      return indicator.down();
    }
  }
}
