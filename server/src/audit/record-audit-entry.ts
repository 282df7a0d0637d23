import type { Staff } from "../access/principals.js";
import type { Executor } from "../database/database.js";
import { auditEntries } from "../database/schema/audit.js";

type AuditEntry = Omit<typeof auditEntries.$inferInsert, "staffId" | "createdAt">;

/** Call in the transaction that makes the change, so that neither is stored without the other. */
export async function recordAuditEntry(
  transaction: Executor,
  staff: Staff,
  entry: AuditEntry,
): Promise<void> {
  await transaction.insert(auditEntries).values({ ...entry, staffId: staff.id });
}
