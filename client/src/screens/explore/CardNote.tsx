import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/components/Icon";
import { Text } from "@/ui/components/Text";
import { useFontScale } from "@/ui/hooks/useFontScale";
import { type ColorName, sizes, spacing, typography } from "@/ui/tokens";

type CardNoteProps = { icon: LucideIcon; color: ColorName; text: string };

/** One short fact in the footer of a `VenueCard`. */
export function CardNote({ icon, color, text }: CardNoteProps): ReactElement {
  const lineHeight = typography.caption.lineHeight * useFontScale();

  return (
    <View style={styles.note}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={icon} color={color} size={sizes.iconSmall} />
      </View>
      <Text variant="caption" numberOfLines={3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", flexShrink: 1, gap: spacing.sm },
  icon: { justifyContent: "center" },
  text: { flexShrink: 1 },
});
