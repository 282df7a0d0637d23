import type { BookingChange } from "./booking-change.repository.js";
import { BOOKING_TEMPLATES, type BookingTemplate } from "./booking-templates.js";

/** Null for an action that the visitor is not told of. */
export function selectBookingTemplate({ entry, booking }: BookingChange): BookingTemplate | null {
  const isByVisitor = entry.actor === "visitor";
  switch (entry.action) {
    case "created":
      return entry.status === "pending" ? BOOKING_TEMPLATES.received : BOOKING_TEMPLATES.confirmed;
    case "modified":
      return isByVisitor ? BOOKING_TEMPLATES.changedByVisitor : BOOKING_TEMPLATES.changedByStaff;
    case "cancelled":
      return isByVisitor
        ? BOOKING_TEMPLATES.cancelledByVisitor
        : BOOKING_TEMPLATES.cancelledByStaff;
    case "sessionCancelled":
      return booking.kind === "boat"
        ? BOOKING_TEMPLATES.sailingCancelled
        : BOOKING_TEMPLATES.sessionCancelled;
    case "noteEdited":
    case "guestEdited":
    case "guestErased":
    case "checkedIn":
    case "checkInUndone":
    case "completed":
      return null;
    default:
      return BOOKING_TEMPLATES[entry.action];
  }
}
