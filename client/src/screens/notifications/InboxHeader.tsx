import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMarkReadMutation, useUnreadIds } from "@/hooks/notifications";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useShowErrorToast } from "@/hooks/useShowErrorToast";
import { Button } from "@/ui/components/Button";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { sizes, spacing } from "@/ui/tokens";

export function InboxHeader(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const showErrorToast = useShowErrorToast();
  const mutation = useMarkReadMutation();
  const unreadIds = useUnreadIds();
  const count = unreadIds.length;

  return (
    <SectionHeader
      variant="subheading"
      title={count > 0 ? t("notifications.unreadCount", { count }) : t("notifications.allRead")}
      trailing={
        count > 0 && (
          <Button
            variant="link"
            label={t("notifications.markAllRead")}
            loading={mutation.isPending}
            disabled={isOffline}
            onPress={() => mutation.mutate(unreadIds, { onError: showErrorToast })}
          />
        )
      }
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    alignContent: "center",
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
});
