import { Inject, Injectable } from "@nestjs/common";
import { eq, lte } from "drizzle-orm";
import { type Database, getOnlyRow } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import type { Locale } from "../database/schema/columns.js";
import {
  type AuthorizationCodeRow,
  authorizationCodes,
  signInCodes,
} from "../database/schema/sign-in.js";
import { staffSessions } from "../database/schema/staff.js";
import { type UserRow, userSessions, users } from "../database/schema/users.js";

@Injectable()
export class AuthRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async findOrCreateUser(email: string, locale: Locale): Promise<UserRow> {
    // The update changes nothing, but unlike DO NOTHING it returns the existing row.
    const rows = await this.database
      .insert(users)
      .values({ email, locale })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    return getOnlyRow(rows);
  }

  async insertAuthorizationCode(code: AuthorizationCodeRow): Promise<void> {
    await this.database.insert(authorizationCodes).values(code);
  }

  async findAuthorizationCode(codeHash: string): Promise<AuthorizationCodeRow | undefined> {
    const [code] = await this.database
      .select()
      .from(authorizationCodes)
      .where(eq(authorizationCodes.codeHash, codeHash));
    return code;
  }

  /** Returns false if another request has already deleted the code. */
  async deleteAuthorizationCode(codeHash: string): Promise<boolean> {
    const { rowCount } = await this.database
      .delete(authorizationCodes)
      .where(eq(authorizationCodes.codeHash, codeHash));
    return rowCount === 1;
  }

  async insertSession(session: typeof userSessions.$inferInsert): Promise<void> {
    await this.database.insert(userSessions).values(session);
  }

  async deleteSession(sessionId: string): Promise<void> {
    await this.database.delete(userSessions).where(eq(userSessions.id, sessionId));
  }

  async deleteExpiredCredentials(now: Date): Promise<void> {
    for (const table of [signInCodes, authorizationCodes, userSessions, staffSessions]) {
      await this.database.delete(table).where(lte(table.expiresAt, now));
    }
  }
}
