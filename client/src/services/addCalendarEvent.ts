import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import type { CalendarEvent } from "@/domain/bookings/calendarEvent";

/** From this version, as on Android, the system's event editor needs no permission. */
const PERMISSIONLESS_EDITOR_IOS_VERSION = 17;

/** Android does not report whether the event was saved, so there the result is always `closed`. */
type CalendarResult = "saved" | "closed" | "denied";

/** Opens the system's event editor, filled in with `event`. */
export async function addCalendarEvent(event: CalendarEvent): Promise<CalendarResult> {
  const needsPermission =
    Platform.OS === "ios" &&
    Number.parseInt(Platform.Version, 10) < PERMISSIONLESS_EDITOR_IOS_VERSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return "denied";

  const { action } = await createEventInCalendarAsync(event);
  return action === "saved" ? "saved" : "closed";
}
