import { randomUUID } from "node:crypto";
import type { Booking, InboxNotification } from "@meltem/api-client";

export type StoredNotification = InboxNotification & { userId: string | null };

/** By default an unread confirmation. */
export function createBookingNotification(
  booking: Booking,
  overrides: Partial<StoredNotification> = {},
): StoredNotification {
  return {
    id: randomUUID(),
    userId: booking.userId,
    type: "bookingConfirmed",
    title: "Your booking is confirmed",
    body: booking.title,
    target: { kind: "booking", bookingId: booking.id },
    url: `meltem://bookings/${booking.id}`,
    readAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
