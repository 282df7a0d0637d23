import { eq, sql } from "drizzle-orm";
import { ProblemException } from "../common/problem.js";
import type { Executor } from "../database/database.js";
import { PreparedStatement } from "../database/prepared-statement.js";
import { staffMembers } from "../database/schema/staff.js";
import { users } from "../database/schema/users.js";

const lockVisitorStatement = new PreparedStatement("lock_visitor_account", executor =>
  executor
    .select({ name: users.name })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .for("no key update"),
);

// The first lock of a transaction. It makes one account's requests run one after another, so a
// retry sees what the first attempt wrote, and limits hold under concurrent requests.

export async function lockVisitorAccount(
  transaction: Executor,
  userId: string,
): Promise<{ name: string }> {
  const [account] = await lockVisitorStatement.execute(transaction, { userId });
  if (!account) {
    throw new ProblemException("unauthenticated", "The account has been deleted");
  }
  return account;
}

export async function lockStaffAccount(transaction: Executor, staffId: string): Promise<void> {
  await transaction
    .select({ id: staffMembers.id })
    .from(staffMembers)
    .where(eq(staffMembers.id, staffId))
    .for("no key update");
}
