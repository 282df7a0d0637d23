import { useNavigation } from "@react-navigation/native";
import Heart from "lucide-react-native/icons/heart";
import Hourglass from "lucide-react-native/icons/hourglass";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionTile } from "@/ui/components/ActionTile";
import { Grid } from "@/ui/components/Grid";
import { ListCard } from "@/ui/components/ListCard";
import { ListRow } from "@/ui/components/ListRow";
import { useIsTextLarge } from "@/ui/hooks/useIsTextLarge";

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const shortcuts: ComponentProps<typeof ActionTile>[] = [
    {
      icon: Heart,
      iconColor: "family",
      label: t("venue.saved.title"),
      onPress: () => navigation.navigate("Saved"),
    },
    {
      icon: Hourglass,
      iconColor: "events",
      label: t("notifications.waitlist.title"),
      onPress: () => navigation.navigate("Waitlist"),
    },
    {
      icon: MessageSquareText,
      iconColor: "discover",
      label: t("account.enquiries"),
      onPress: () => navigation.navigate("Enquiries"),
    },
  ];

  if (isTextLarge) {
    return (
      <ListCard>
        {shortcuts.map(({ label, ...shortcut }) => (
          <ListRow key={label} {...shortcut} title={label} />
        ))}
      </ListCard>
    );
  }
  return (
    <Grid columnCount={3}>
      {shortcuts.map(shortcut => (
        <ActionTile key={shortcut.label} {...shortcut} />
      ))}
    </Grid>
  );
}
