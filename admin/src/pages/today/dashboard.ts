import type { Dashboard, StaffBooking } from "@meltem/api-client";
import dayjs from "dayjs";

const WARNING_AGE_HOURS = 2;
const OVERDUE_AGE_HOURS = 24;

export type Urgency = "normal" | "warning" | "overdue";

/** When the guest asked for the room, or for the change. */
export function getRequestInstant({ changeRequest, createdAt }: StaffBooking): string {
  return changeRequest?.createdAt ?? createdAt;
}

/** Pending rooms and change requests in one queue, oldest first. */
export function listOpenRequests({
  pendingBookings,
  changeRequests,
}: Pick<Dashboard, "pendingBookings" | "changeRequests">): StaffBooking[] {
  return [...pendingBookings, ...changeRequests].sort((left, right) =>
    getRequestInstant(left).localeCompare(getRequestInstant(right)),
  );
}

export function getUrgency(createdAt: string, now: Date): Urgency {
  const ageHours = dayjs(now).diff(createdAt, "hour");
  if (ageHours >= OVERDUE_AGE_HOURS) return "overdue";
  return ageHours >= WARNING_AGE_HOURS ? "warning" : "normal";
}
