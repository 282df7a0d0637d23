import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { IconTile } from "@/ui/components/IconTile";
import { Text } from "@/ui/components/Text";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { spacing } from "@/ui/tokens";

/** On a shorter screen, the icon would push the buttons out of the sheet. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 780;

type PanelHeadingProps = { icon: LucideIcon; title: string; message: string };

export function PanelHeading({ icon, title, message }: PanelHeadingProps): ReactElement {
  const { height } = useWindowDimensions();
  useAnnouncement(title);

  return (
    <View accessible style={styles.heading}>
      {height >= MIN_WINDOW_HEIGHT_FOR_ICON && <IconTile icon={icon} size={56} />}
      <View>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.md },
});
