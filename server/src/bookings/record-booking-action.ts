import { sql } from "drizzle-orm";
import { recordAuditEntry } from "../audit/record-audit-entry.js";
import { getOnlyRow } from "../database/database.js";
import { PreparedStatement } from "../database/prepared-statement.js";
import type { auditEntries } from "../database/schema/audit.js";
import {
  type BookingAction,
  bookingHistory,
  type BookingRow,
} from "../database/schema/bookings.js";
import { enqueueJob } from "../jobs/job.js";
import type { BookingContext } from "./booking-context.js";
import { BOOKING_CHANGED_JOB, SILENT_BOOKING_ACTIONS } from "./booking-jobs.js";

type AuditSubject = Pick<typeof auditEntries.$inferInsert, "action" | "entityType">;

/** `sessionCancelled` is missing because the session gets one entry for all of its bookings. */
const AUDIT_SUBJECTS: Partial<Record<BookingAction, AuditSubject>> = {
  created: { action: "create", entityType: "booking" },
  confirmed: { action: "confirm", entityType: "booking" },
  declined: { action: "decline", entityType: "booking" },
  modified: { action: "update", entityType: "booking" },
  noteEdited: { action: "update", entityType: "booking" },
  guestEdited: { action: "update", entityType: "booking" },
  guestErased: { action: "eraseGuest", entityType: "booking" },
  cancelled: { action: "cancel", entityType: "booking" },
  markedNoShow: { action: "markNoShow", entityType: "booking" },
  checkedIn: { action: "checkIn", entityType: "booking" },
  checkInUndone: { action: "undoCheckIn", entityType: "booking" },
  changeAccepted: { action: "confirm", entityType: "changeRequest" },
  changeDeclined: { action: "decline", entityType: "changeRequest" },
};

interface ActionRecord {
  action: BookingAction;
  reason?: string | null;
  changedFields?: string[];
}

const insertHistoryEntryStatement = new PreparedStatement(
  "insert_booking_history_entry",
  executor =>
    executor
      .insert(bookingHistory)
      .values({
        bookingId: sql.placeholder("bookingId"),
        action: sql.placeholder("action"),
        status: sql.placeholder("status"),
        actor: sql.placeholder("actor"),
        staffId: sql.placeholder("staffId"),
        reason: sql.placeholder("reason"),
        createdAt: sql.placeholder("createdAt"),
      })
      .returning({ historyEntryId: bookingHistory.id }),
);

/** Writes the history entry, its notification job and, for staff, the audit entry. */
export async function recordBookingAction(
  { transaction, actor, now }: BookingContext,
  booking: BookingRow,
  { action, reason, changedFields }: ActionRecord,
): Promise<void> {
  const staff = actor.type === "staff" ? actor.staff : undefined;
  const entries = await insertHistoryEntryStatement.execute(transaction, {
    bookingId: booking.id,
    action,
    status: booking.status,
    actor: actor.type,
    staffId: staff?.id,
    reason,
    createdAt: now,
  });

  if (!SILENT_BOOKING_ACTIONS.includes(action)) {
    await enqueueJob(transaction, BOOKING_CHANGED_JOB, getOnlyRow(entries));
  }

  const auditSubject = AUDIT_SUBJECTS[action];
  if (staff && auditSubject) {
    await recordAuditEntry(transaction, staff, {
      ...auditSubject,
      entityId: booking.id,
      entityLabel: booking.code,
      venueId: booking.venueId,
      changedFields,
    });
  }
}
