import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconTile } from "@/ui/components/IconTile";
import { Text } from "@/ui/components/Text";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { useIsWindowShort } from "@/ui/hooks/useIsWindowShort";
import { spacing } from "@/ui/tokens";

type PanelHeadingProps = { icon: LucideIcon; title: string; message: string };

export function PanelHeading({ icon, title, message }: PanelHeadingProps): ReactElement {
  const isWindowShort = useIsWindowShort();
  useAnnouncement(title);

  return (
    <View accessible style={styles.heading}>
      {!isWindowShort && <IconTile icon={icon} size={56} />}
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
