import { z } from "zod";
import { REMINDER_KINDS } from "@/domain/bookings/reminders";
import { createPersistedAtom } from "./persistedAtom";

export const reminderSettingsAtom = createPersistedAtom(
  "reminderSettings",
  z.record(z.enum(REMINDER_KINDS), z.boolean()),
  { dayBefore: true, hourBefore: true },
);

/** Android would show a refused permission prompt again after the next booking. */
export const hasPromptedAfterBookingAtom = createPersistedAtom(
  "hasPromptedAfterBooking",
  z.boolean(),
  false,
);

/** Stays true after sign-out until unregistering succeeds, which needs a network on Android. */
export const isPushRegisteredAtom = createPersistedAtom("isPushRegistered", z.boolean(), false);
