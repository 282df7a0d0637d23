import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUnreadIds } from "@/hooks/notifications";
import { IconButton } from "@/ui/components/IconButton";
import { joinLabels } from "@/ui/joinLabels";

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadIds().length;
  const unreadLabel = count > 0 ? t("notifications.unreadCount", { count }) : undefined;

  return (
    <IconButton
      icon={Bell}
      variant="surface"
      hasDot={count > 0}
      aria-label={joinLabels(t("notifications.title"), unreadLabel)}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
