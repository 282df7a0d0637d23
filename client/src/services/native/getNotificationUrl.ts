import type { Notification } from "expo-notifications";

export function getNotificationUrl({ request }: Notification): string | null {
  const url = request.content.data?.url;
  return typeof url === "string" ? url : null;
}
