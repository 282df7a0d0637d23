import { openSettings } from "expo-linking";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from "@/hooks/notificationPermission";
import { Notice } from "@/ui/components/Notice";

export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();

  return match(permission)
    .with(undefined, () => null)
    .with("granted", () => (
      <Notice tone="success" message={t("notifications.permission.granted")} />
    ))
    .with("requestable", () => (
      <Notice
        icon={Bell}
        title={t("notifications.permission.requestableTitle")}
        message={t("notifications.permission.requestable")}
        action={{ label: t("notifications.permission.allow"), onPress: requestPermission }}
      />
    ))
    .with("blocked", () => (
      <Notice
        tone="warning"
        icon={BellOff}
        title={t("notifications.permission.blockedTitle")}
        message={t("notifications.permission.blocked")}
        action={{ label: t("notifications.permission.openSettings"), onPress: openSettings }}
      />
    ))
    .exhaustive();
}
