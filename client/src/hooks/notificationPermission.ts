import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useAtom } from "jotai";
import { logNotificationError, type NotificationPermission } from "@/services/NotificationCenter";
import { hasPromptedAfterBookingAtom } from "@/state/notifications";
import { useServices } from "./useServices";

const PERMISSION_QUERY_KEY = ["live", "notificationPermission"] as const;

/** Undefined until known. It is read again when the visitor returns from the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notificationCenter } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notificationCenter.getPermission(),
    networkMode: "always",
  }).data;
}

/** Shows the system prompt, unless the permission is already granted or blocked. */
export function useRequestNotificationPermission(): () => void {
  const { notificationCenter } = useServices();
  const queryClient = useQueryClient();

  return () => {
    notificationCenter
      .requestPermission()
      .then(permission => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission))
      .catch(logNotificationError);
  };
}

/** Returns a function to call after each booking. Only the first call requests the permission. */
export function usePromptAfterBooking(): () => void {
  const [hasPrompted, setHasPrompted] = useAtom(hasPromptedAfterBookingAtom);
  const requestPermission = useRequestNotificationPermission();

  return () => {
    if (hasPrompted) return;
    setHasPrompted(true);
    requestPermission();
  };
}
