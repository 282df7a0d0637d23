import { z } from "zod";
import type { BookingAction } from "../database/schema/bookings.js";
import type { Job } from "../jobs/job.js";

/** Enqueued by the transaction that writes the history entry, unless its action is silent. */
export const BOOKING_CHANGED_JOB: Job<{ historyEntryId: number }> = {
  name: "booking_changed",
  payloadSchema: z.object({ historyEntryId: z.int() }),
};

/** These change no capacity, and the visitor is not notified of them. */
export const SILENT_BOOKING_ACTIONS: readonly BookingAction[] = [
  "noteEdited",
  "guestEdited",
  "guestErased",
  "checkedIn",
  "checkInUndone",
  "completed",
];
