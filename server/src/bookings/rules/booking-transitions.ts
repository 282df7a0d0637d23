import { ProblemException } from "../../common/problem.js";
import type { BookingAction, BookingRow, BookingStatus } from "../../database/schema/bookings.js";
import type { BookingContext } from "../booking-context.js";
import { ACTIVE_STATUSES, getModifiableUntil } from "./booking-status.js";

export type ChangeAction = Exclude<BookingAction, "created">;

interface Transition {
  from: BookingStatus[];
  /** Without it, the status stays. */
  to?: BookingStatus;
}

const TRANSITIONS: Record<ChangeAction, Transition> = {
  confirmed: { from: ["pending"], to: "confirmed" },
  declined: { from: ["pending"], to: "declined" },
  expired: { from: ["pending"], to: "declined" },
  modified: { from: ACTIVE_STATUSES },
  noteEdited: { from: ACTIVE_STATUSES },
  guestEdited: { from: ACTIVE_STATUSES },
  guestErased: { from: ["declined", "cancelled", "completed", "no_show"] },
  cancelled: { from: ACTIVE_STATUSES, to: "cancelled" },
  sessionCancelled: { from: ACTIVE_STATUSES, to: "cancelled" },
  completed: { from: ["confirmed"], to: "completed" },
  markedNoShow: { from: ["confirmed", "completed"], to: "no_show" },
  checkedIn: { from: ["confirmed", "completed"] },
  checkInUndone: { from: ["confirmed", "completed"] },
  changeRequested: { from: ["confirmed"] },
  changeWithdrawn: { from: ["confirmed"] },
  changeAccepted: { from: ["confirmed"] },
  changeDeclined: { from: ["confirmed"] },
  changeExpired: { from: ["confirmed"] },
};

const ACTIONS_WITH_DEADLINE: ChangeAction[] = ["modified", "cancelled", "changeRequested"];

export function getNextStatus(booking: BookingRow, action: ChangeAction): BookingStatus {
  return TRANSITIONS[action].to ?? booking.status;
}

export function isTransitionAllowed(booking: BookingRow, action: ChangeAction): boolean {
  return TRANSITIONS[action].from.includes(booking.status);
}

export function assertTransitionAllowed(booking: BookingRow, action: ChangeAction): void {
  if (!isTransitionAllowed(booking, action)) {
    throw new ProblemException(
      "invalid_status_transition",
      `Action ${action} needs status ${TRANSITIONS[action].from.join(" or ")}, found ${booking.status}`,
    );
  }
}

/** Checks the booking's status and, for a visitor only, the deadline. */
export function assertActionAllowed(
  { actor, now }: BookingContext,
  booking: BookingRow,
  action: ChangeAction,
): void {
  assertTransitionAllowed(booking, action);
  if (actor.type !== "visitor") {
    return;
  }

  const modifiableUntil = getModifiableUntil(booking);
  if (ACTIONS_WITH_DEADLINE.includes(action) && now > modifiableUntil) {
    throw new ProblemException(
      "change_deadline_passed",
      `modifiableUntil was ${modifiableUntil.toISOString()}`,
    );
  }
  if (action === "noteEdited" && now >= booking.startAt) {
    throw new ProblemException(
      "change_deadline_passed",
      `note was editable until ${booking.startAt.toISOString()}`,
    );
  }
}
