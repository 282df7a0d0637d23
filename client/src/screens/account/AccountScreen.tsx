import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useIsSignedIn } from "@/hooks/session";
import { ListCard } from "@/ui/components/ListCard";
import { ListRow } from "@/ui/components/ListRow";
import { Screen } from "@/ui/components/Screen";
import { Text } from "@/ui/components/Text";
import { useBottomPadding } from "@/ui/hooks/useBottomPadding";
import { layout } from "@/ui/tokens";
import { GuestCard } from "./GuestCard";
import { PreferenceRows } from "./PreferenceRows";
import { ProfileCard } from "./ProfileCard";
import { Shortcuts } from "./Shortcuts";
import { SignOutRow } from "./SignOutRow";

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const bottomPadding = useBottomPadding();

  return (
    <Screen>
      <ScreenHeader title={t("account.title")} />
      <ScrollView contentContainerStyle={[layout.content, bottomPadding]}>
        {isSignedIn ? <ProfileCard /> : <GuestCard />}
        <Shortcuts />
        <PreferenceRows />
        <ListCard>
          <ListRow
            icon={ShieldCheck}
            iconColor="success"
            title={t("privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
          {isSignedIn && <SignOutRow />}
          {isSignedIn && (
            <ListRow
              destructive
              icon={Trash}
              title={t("account.deletion.title")}
              onPress={() => navigation.navigate("DeleteAccount")}
            />
          )}
        </ListCard>
        <Text variant="caption" color="textSecondary" align="center">
          {t("account.version", { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollView>
    </Screen>
  );
}
