import type { InboxNotification } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryList } from "@/components/QueryList";
import { useOpenExplore } from "@/hooks/navigation";
import { useInboxQuery, useMarkReadMutation } from "@/hooks/notifications";
import { EmptyState } from "@/ui/components/EmptyState";
import { IconButton } from "@/ui/components/IconButton";
import { illustrations } from "@/ui/tokens";
import { InboxHeader } from "./InboxHeader";
import { NotificationCard } from "./NotificationCard";
import { NotificationsFrame } from "./NotificationsFrame";
import { useOpenTarget } from "./useOpenTarget";

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openExplore = useOpenExplore();
  const openTarget = useOpenTarget();
  const query = useInboxQuery();
  const markReadMutation = useMarkReadMutation();

  function openNotification({ id, readAt, target }: InboxNotification): void {
    if (!readAt) markReadMutation.mutate([id]);
    openTarget(target);
  }

  return (
    <NotificationsFrame
      title={t("notifications.title")}
      actions={
        <IconButton
          icon={Settings}
          variant="surface"
          aria-label={t("notifications.settings.title")}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      }
    >
      <QueryList
        query={query}
        header={<InboxHeader />}
        renderItem={item => (
          <NotificationCard notification={item} onPress={() => openNotification(item)} />
        )}
        emptyState={
          <EmptyState
            picture={illustrations.emptySearch}
            title={t("notifications.empty.title")}
            message={t("notifications.empty.message")}
            action={{ label: t("notifications.explore"), onPress: () => openExplore("events") }}
          />
        }
      />
    </NotificationsFrame>
  );
}
