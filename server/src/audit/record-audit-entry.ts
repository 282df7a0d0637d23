import type { Staff } from "../access/principals.js";
import type { Executor } from "../database/database.js";
import { auditEntries } from "../database/schema/audit.js";
import { listChangedFields } from "./list-changed-fields.js";

type AuditEntry = Omit<typeof auditEntries.$inferInsert, "staffId" | "createdAt">;

export type AuditSubject = Omit<AuditEntry, "action" | "changedFields">;

/** Call in the transaction that makes the change, so that neither is stored without the other. */
export async function recordAuditEntry(
  transaction: Executor,
  staff: Staff,
  entry: AuditEntry,
): Promise<void> {
  await transaction.insert(auditEntries).values({ ...entry, staffId: staff.id });
}

/** Records the columns in which `updatedRow` differs from `storedRow`, apart from `version`. */
export function recordRowUpdate(
  transaction: Executor,
  staff: Staff,
  subject: AuditSubject,
  storedRow: object,
  updatedRow: object,
): Promise<void> {
  const changedFields = listChangedFields(storedRow, updatedRow).filter(name => name !== "version");
  return recordAuditEntry(transaction, staff, { ...subject, action: "update", changedFields });
}
