import { useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import Accessibility from "lucide-react-native/icons/accessibility";
import Bell from "lucide-react-native/icons/bell";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsSignedIn } from "@/hooks/session";
import { stepFreeAtom } from "@/state/stepFree";
import { ListCard } from "@/ui/components/ListCard";
import { ListRow } from "@/ui/components/ListRow";
import { SwitchRow } from "@/ui/components/SwitchRow";
import { LanguageRow } from "./LanguageRow";

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const [isStepFree, setIsStepFree] = useAtom(stepFreeAtom);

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
      <SwitchRow
        icon={Accessibility}
        title={t("account.stepFree.title")}
        subtitle={t("account.stepFree.hint")}
        value={isStepFree}
        onChange={setIsStepFree}
      />
    </ListCard>
  );
}
