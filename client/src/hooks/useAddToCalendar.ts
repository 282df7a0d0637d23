import type { Booking } from "@meltem/api-client";
import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { createCalendarEvent } from "@/domain/bookings/calendarEvent";
import { addCalendarEvent } from "@/services/addCalendarEvent";
import { showToast } from "@/ui/showToast";
import { useDestinationQuery } from "./catalogue";

/** Returns a function that opens the phone's calendar editor for `booking`. It works offline. */
export function useAddToCalendar(booking: Booking): () => void {
  const { t } = useTranslation();
  const address = useDestinationQuery().data?.address;

  async function openEditor(): Promise<void> {
    try {
      const result = await addCalendarEvent(createCalendarEvent(booking, address, t));
      if (result === "saved") showToast({ message: t("notifications.calendar.saved") });
      if (result === "denied") {
        showToast({
          type: "error",
          message: t("notifications.calendar.denied"),
          action: { label: t("notifications.permission.openSettings"), onPress: openSettings },
        });
      }
    } catch {
      showToast({ type: "error", message: t("notifications.calendar.failed") });
    }
  }

  return openEditor;
}
