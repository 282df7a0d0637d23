/** The Android channel of reminders, and the manifest's default channel for push messages. */
export const NOTIFICATION_CHANNEL_ID = "bookings";
