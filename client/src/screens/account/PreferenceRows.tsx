import { useNavigation } from "@react-navigation/native";
import Accessibility from "lucide-react-native/icons/accessibility";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StepFreeSwitch } from "@/components/map/StepFreeSwitch";
import { useIsSignedIn } from "@/hooks/session";
import { ListCard } from "@/ui/components/ListCard";
import { ListRow } from "@/ui/components/ListRow";
import { LanguageRow } from "./LanguageRow";

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();

  return (
    <ListCard>
      {isSignedIn && (
        <ListRow
          icon={Bell}
          title={t("notifications.settings.title")}
          onPress={() => navigation.navigate("NotificationSettings")}
        />
      )}
      <LanguageRow />
      <StepFreeSwitch
        icon={Accessibility}
        title={t("account.stepFree.title")}
        subtitle={t("account.stepFree.hint")}
      />
    </ListCard>
  );
}
