import { hash } from "node:crypto";
import { Inject, Injectable } from "@nestjs/common";
import { getTableName, lte } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { ProblemException } from "../common/problem.js";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { rateLimits } from "../database/schema/rate-limits.js";

export interface RateLimit {
  /** Unique among limits. */
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/**
 * Counts requests per subject (an email address, a user id, an IP address) across all instances.
 * It takes its own connection from the pool, so never call it inside a transaction.
 */
@Injectable()
export class RateLimiter {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  /** Counts one request, and throws `rate_limited` if `subject` has exceeded `limit`. */
  async consumeAllowance(limit: RateLimit, subject: string): Promise<void> {
    try {
      await this.createLimiter(limit).consume(hashSubject(subject));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) {
        throw error;
      }
      throw new ProblemException(
        "rate_limited",
        `Limit ${limit.name} allows ${limit.maxCount} requests in ${limit.windowSeconds} s`,
        { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) },
      );
    }
  }

  /** Undoes one `consumeAllowance`, for a request that failed through no fault of its sender. */
  async refundAllowance(limit: RateLimit, subject: string): Promise<void> {
    await this.createLimiter(limit).reward(hashSubject(subject));
  }

  async deleteExpiredCounters(now: Date): Promise<void> {
    await this.database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
  }

  private createLimiter(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.database.$client,
      storeType: "pool",
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxCount,
      duration: limit.windowSeconds,
    });
  }
}

/** Keeps email and IP addresses out of the table. */
function hashSubject(subject: string): string {
  return hash("sha256", subject, "base64url");
}
