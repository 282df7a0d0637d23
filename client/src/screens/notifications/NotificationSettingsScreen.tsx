import BellRing from "lucide-react-native/icons/bell-ring";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { CardSkeleton } from "@/components/CardSkeletons";
import { QueryState } from "@/components/QueryState";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { useNotificationSettingsQuery } from "@/hooks/notifications";
import { ListCard } from "@/ui/components/ListCard";
import { useBottomPadding } from "@/ui/hooks/useBottomPadding";
import { layout } from "@/ui/tokens";
import { NotificationsFrame } from "./NotificationsFrame";
import { PermissionNotice } from "./PermissionNotice";
import { PushSwitch } from "./PushSwitch";
import { ReminderSwitches } from "./ReminderSwitches";
import { SettingsSection } from "./SettingsSection";

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNotificationSettingsQuery();
  const bottomPadding = useBottomPadding();

  return (
    <NotificationsFrame title={t("notifications.settings.title")}>
      <ScrollView contentContainerStyle={[layout.content, bottomPadding]}>
        <StaleDataBanner query={query} offlineMessage={t("notifications.settings.offline")} />
        <PermissionNotice />
        <SettingsSection
          title={t("notifications.settings.reminders.title")}
          hint={t("notifications.settings.reminders.hint")}
        >
          <ReminderSwitches />
        </SettingsSection>
        <SettingsSection
          title={t("notifications.settings.push.title")}
          hint={t("notifications.settings.push.hint")}
        >
          <QueryState inline query={query} skeleton={<CardSkeleton rowCount={2} />}>
            {settings => (
              <ListCard>
                <PushSwitch
                  name="bookingUpdates"
                  icon={CalendarCheck}
                  iconColor="success"
                  settings={settings}
                />
                <PushSwitch
                  name="availabilityAlerts"
                  icon={BellRing}
                  iconColor="events"
                  settings={settings}
                />
              </ListCard>
            )}
          </QueryState>
        </SettingsSection>
      </ScrollView>
    </NotificationsFrame>
  );
}
