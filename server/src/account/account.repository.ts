import { Inject, Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import type { Database } from "../database/database.js";
import { DATABASE } from "../database/database.module.js";
import { type UserRow, users } from "../database/schema/users.js";
import type { UpdateAccountRequest } from "./account.schemas.js";

@Injectable()
export class AccountRepository {
  constructor(@Inject(DATABASE) private readonly database: Database) {}

  async findUser(userId: string): Promise<UserRow | undefined> {
    const [user] = await this.database.select().from(users).where(eq(users.id, userId));
    return user;
  }

  async updateUser(userId: string, changes: UpdateAccountRequest): Promise<void> {
    await this.database.update(users).set(changes).where(eq(users.id, userId));
  }
}
