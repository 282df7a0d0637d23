import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { listReminders } from "@/domain/bookings/reminders";
import { logNotificationError } from "@/services/NotificationCenter";
import { isPushRegisteredAtom, reminderSettingsAtom } from "@/state/notifications";
import { useUpcomingBookingsQuery } from "./bookings";
import { useNotificationPermission } from "./notificationPermission";
import { useIsSignedIn } from "./session";
import { useIsOffline } from "./useIsOffline";
import { useServices } from "./useServices";

/** Keeps the phone's notifications in step with the session, the bookings and the language. */
export function useNotificationSync(): void {
  useDisplayConfiguration();
  usePushRegistration();
  useRefetchOnPushMessage();
  useReminderSchedule();
}

function useDisplayConfiguration(): void {
  const { notificationCenter } = useServices();
  const { t } = useTranslation();

  useEffect(() => {
    notificationCenter.configureDisplay(t("notifications.channel")).catch(logNotificationError);
  }, [notificationCenter, t]);
}

/** Runs at each launch and reconnection, which retries a failure and picks up a rotated token. */
function usePushRegistration(): void {
  const { notificationCenter, pushGateway } = useServices();
  const store = useStore();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const isPermitted = useNotificationPermission() === "granted";

  useEffect(() => {
    if (isOffline) return;
    let isCurrent = true;

    async function registerToken(): Promise<void> {
      const token = await notificationCenter.getPushToken();
      if (!isCurrent) return;
      // Set before the request, since one that times out may still have reached the server.
      store.set(isPushRegisteredAtom, true);
      await pushGateway.register(token);
    }

    if (isSignedIn && isPermitted) registerToken().catch(logNotificationError);
    return () => {
      isCurrent = false;
    };
  }, [isOffline, isPermitted, isSignedIn, notificationCenter, pushGateway, store]);

  useEffect(() => {
    function unregisterToken(): void {
      if (isSignedIn || !store.get(isPushRegisteredAtom)) return;
      pushGateway
        .unregister()
        .then(() => store.set(isPushRegisteredAtom, false))
        .catch(logNotificationError);
    }

    // iOS can unregister offline, so the first attempt does not wait for a connection.
    unregisterToken();
    return onlineManager.subscribe(unregisterToken);
  }, [isSignedIn, pushGateway, store]);
}

function useRefetchOnPushMessage(): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      pushGateway.onMessage(() => {
        queryClient.invalidateQueries({ queryKey: ["user"] });
        queryClient.invalidateQueries({ queryKey: ["live"] });
      }),
    [pushGateway, queryClient],
  );
}

function useReminderSchedule(): void {
  const { notificationCenter } = useServices();
  const { t } = useTranslation();
  const bookings = useUpcomingBookingsQuery().data;
  const settings = useAtomValue(reminderSettingsAtom);
  const permission = useNotificationPermission();

  useEffect(() => {
    if (!bookings || !permission) return;
    const reminders =
      permission === "granted" ? listReminders(bookings, settings, new Date(), t) : [];
    notificationCenter.replaceReminders(reminders).catch(logNotificationError);
  }, [bookings, notificationCenter, permission, settings, t]);
}
