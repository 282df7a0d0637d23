import { Inject, Injectable } from "@nestjs/common";
import { and, eq, gt, lt, type SQL, sql } from "drizzle-orm";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { type SignInCodeRow, signInCodes } from "../database/schema/sign-in.js";
import { MAX_SIGN_IN_ATTEMPT_COUNT } from "./sign-in-limits.js";

type SignInCodeKey = Pick<SignInCodeRow, "audience" | "emailHash">;

@Injectable()
export class SignInCodesRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async replaceCode(code: SignInCodeRow): Promise<void> {
    await this.database
      .insert(signInCodes)
      .values(code)
      .onConflictDoUpdate({ target: [signInCodes.audience, signInCodes.emailHash], set: code });
  }

  /**
   * Counts an attempt and returns the code, unless it has expired or has no attempt left.
   * One statement checks and counts, so concurrent attempts cannot exceed the limit.
   */
  async claimAttempt(key: SignInCodeKey, now: Date): Promise<SignInCodeRow | undefined> {
    const [code] = await this.database
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          createKeyCondition(key),
          gt(signInCodes.expiresAt, now),
          lt(signInCodes.attemptCount, MAX_SIGN_IN_ATTEMPT_COUNT),
        ),
      )
      .returning();
    return code;
  }

  /** Returns false if another request has already used or replaced `code`. */
  async deleteCode(code: SignInCodeRow): Promise<boolean> {
    const { rowCount } = await this.database
      .delete(signInCodes)
      .where(and(createKeyCondition(code), eq(signInCodes.codeHash, code.codeHash)));
    return rowCount === 1;
  }
}

function createKeyCondition({ audience, emailHash }: SignInCodeKey): SQL | undefined {
  return and(eq(signInCodes.audience, audience), eq(signInCodes.emailHash, emailHash));
}
