import type { StaffEventSession } from "@meltem/api-client";

export type SessionStatus = "onSale" | "soldOut" | "inProgress" | "ended" | "cancelled";

type StatusFields = Pick<
  StaffEventSession,
  "startsAt" | "endsAt" | "cancelledAt" | "remainingCapacity"
>;

export function getSessionStatus(session: StatusFields, now: Date): SessionStatus {
  if (session.cancelledAt) return "cancelled";
  if (new Date(session.endsAt) <= now) return "ended";
  if (new Date(session.startsAt) <= now) return "inProgress";
  return session.remainingCapacity === 0 ? "soldOut" : "onSale";
}

/** Only an active session can be edited or cancelled. */
export function isSessionActive(session: StatusFields, now: Date): boolean {
  const status = getSessionStatus(session, now);
  return status !== "cancelled" && status !== "ended";
}
