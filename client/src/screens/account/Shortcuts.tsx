import { useNavigation } from "@react-navigation/native";
import Heart from "lucide-react-native/icons/heart";
import Hourglass from "lucide-react-native/icons/hourglass";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionTile } from "@/ui/components/ActionTile";
import { Grid } from "@/ui/components/Grid";

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Grid columnCount={3}>
      <ActionTile
        icon={Heart}
        iconColor="family"
        label={t("venue.saved.title")}
        onPress={() => navigation.navigate("Saved")}
      />
      <ActionTile
        icon={Hourglass}
        iconColor="events"
        label={t("notifications.waitlist.title")}
        onPress={() => navigation.navigate("Waitlist")}
      />
      <ActionTile
        icon={MessageSquareText}
        iconColor="discover"
        label={t("account.enquiries")}
        onPress={() => navigation.navigate("Enquiries")}
      />
    </Grid>
  );
}
