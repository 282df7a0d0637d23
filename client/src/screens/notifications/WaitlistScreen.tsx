import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { QueryList } from "@/components/QueryList";
import { useOpenExplore } from "@/hooks/navigation";
import { useWaitlistQuery } from "@/hooks/waitlist";
import { EmptyState } from "@/ui/components/EmptyState";
import { Notice } from "@/ui/components/Notice";
import { illustrations, spacing } from "@/ui/tokens";
import { NotificationsFrame } from "./NotificationsFrame";
import { WaitlistCard } from "./WaitlistCard";

export function WaitlistScreen(): ReactElement {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const query = useWaitlistQuery();

  return (
    <NotificationsFrame title={t("notifications.waitlist.title")}>
      <QueryList
        query={query}
        header={<Notice message={t("notifications.waitlist.explanation")} style={styles.notice} />}
        // The key keeps a recycled cell from inheriting another entry's pending removal.
        renderItem={entry => <WaitlistCard key={entry.id} entry={entry} />}
        emptyState={
          <EmptyState
            picture={illustrations.emptyBookings}
            title={t("notifications.waitlist.emptyTitle")}
            message={t("notifications.waitlist.emptyMessage")}
            action={{ label: t("notifications.explore"), onPress: () => openExplore("events") }}
          />
        }
      />
    </NotificationsFrame>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.lg },
});
