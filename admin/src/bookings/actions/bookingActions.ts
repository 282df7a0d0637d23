import type { StaffBooking, StaffRole } from "@meltem/api-client";
import { getIstanbulDate } from "@/domain/time";

type StaffAction = "checkIn" | "undoCheckIn" | "modify" | "markNoShow" | "cancel";

/** What the server would accept at `now`, apart from the answer to an open request. */
export function listAvailableActions(booking: StaffBooking, now: Date): StaffAction[] {
  const { status, checkedInAt } = booking;
  const isAccepted = status === "confirmed" || status === "completed";
  const hasStarted = now >= new Date(booking.startAt);
  const isInProgress = hasStarted && now < new Date(booking.endAt);
  // The two dates differ for a dinner after midnight.
  const arrivalDates = [booking.serviceDate, getIstanbulDate(booking.startAt)];
  const isDue = isInProgress || arrivalDates.includes(getIstanbulDate(now));

  const actions: StaffAction[] = [];
  if (isAccepted && !checkedInAt && isDue) actions.push("checkIn");
  if (isAccepted && !checkedInAt && hasStarted) actions.push("markNoShow");
  if (isAccepted && checkedInAt) actions.push("undoCheckIn");
  if (isActive(booking)) actions.push("modify", "cancel");
  return actions;
}

/** A visitor with an account erases their own details by deleting it. */
export function canEraseGuest(booking: StaffBooking, role: StaffRole): boolean {
  const hasPhoneGuest = booking.source === "phone" && booking.guestName !== null;
  return role === "administrator" && hasPhoneGuest && !isActive(booking);
}

function isActive({ status }: StaffBooking): boolean {
  return status === "pending" || status === "confirmed";
}
