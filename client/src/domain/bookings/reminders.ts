import type { Booking } from "@meltem/api-client";
import { addMinutes } from "date-fns/addMinutes";
import { compareAsc } from "date-fns/compareAsc";
import type { TFunction } from "i18next";
import { joinFacts } from "../joinFacts";
import { addDays, createInstant } from "../time";
import { getBookingSummary } from "./bookingSummary";

export const REMINDER_KINDS = ["dayBefore", "hourBefore"] as const;
export const DAY_BEFORE_REMINDER_TIME = "18:00";
const LEAD_TIME_MINUTES = 60;
/** iOS discards scheduled notifications beyond this count. */
const MAX_REMINDER_COUNT = 64;

type ReminderKind = (typeof REMINDER_KINDS)[number];
type ReminderSettings = Record<ReminderKind, boolean>;

export interface Reminder {
  triggerAt: Date;
  title: string;
  body: string;
  url: string;
}

function getTriggerTime(booking: Booking, kind: ReminderKind): Date {
  if (kind === "dayBefore") {
    return createInstant(addDays(booking.serviceDate, -1), DAY_BEFORE_REMINDER_TIME);
  }
  return addMinutes(booking.boardingAt ?? booking.startAt, -LEAD_TIME_MINUTES);
}

function createReminder(booking: Booking, kind: ReminderKind, t: TFunction): Reminder {
  const { title, arrival, url } = getBookingSummary(booking, t);
  return {
    triggerAt: getTriggerTime(booking, kind),
    title: t(`notifications.reminders.${kind}`, { title }),
    body: joinFacts(arrival, booking.venueLocationName),
    url,
  };
}

/** Every reminder that should be scheduled at `now`, soonest first. */
export function listReminders(
  bookings: Booking[],
  settings: ReminderSettings,
  now: Date,
  t: TFunction,
): Reminder[] {
  const enabledKinds = REMINDER_KINDS.filter(kind => settings[kind]);
  return bookings
    .filter(booking => booking.status === "confirmed" && !booking.checkedInAt)
    .flatMap(booking => enabledKinds.map(kind => createReminder(booking, kind, t)))
    .filter(reminder => reminder.triggerAt > now)
    .sort((first, second) => compareAsc(first.triggerAt, second.triggerAt))
    .slice(0, MAX_REMINDER_COUNT);
}
