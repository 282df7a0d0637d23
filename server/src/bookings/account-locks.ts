import { eq } from "drizzle-orm";
import { ProblemException } from "../common/problem.js";
import type { Executor } from "../database/database.js";
import { staffMembers } from "../database/schema/staff.js";
import { users } from "../database/schema/users.js";

// The first lock of a transaction. It makes one account's requests run one after another, so a
// retry sees what the first attempt wrote, and limits hold under concurrent requests.

export async function lockVisitorAccount(
  transaction: Executor,
  userId: string,
): Promise<{ name: string }> {
  const [account] = await transaction
    .select({ name: users.name })
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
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
