import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { joinLabels } from "../joinLabels";
import { applyOpacity, colors, layout, radii, spacing } from "../tokens";
import { TextPair } from "./TextPair";
import { Touchable } from "./Touchable";

type ChoiceCardProps = {
  title: string;
  subtitle?: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  /** A badge or a caption. Repeat its text in `aria-label`. */
  trailing?: ReactNode;
  /** A separate control under the choice, which stays enabled when the choice is disabled. */
  action?: ReactNode;
  "aria-label"?: string;
};

export function ChoiceCard({
  title,
  subtitle,
  selected,
  onPress,
  disabled,
  trailing,
  action,
  "aria-label": accessibleName = joinLabels(title, subtitle),
}: ChoiceCardProps): ReactElement {
  return (
    <View style={[styles.card, selected && styles.selected]}>
      <Touchable
        role="radio"
        aria-label={accessibleName}
        aria-checked={selected}
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.choice}
      >
        <TextPair
          title={title}
          subtitle={subtitle}
          variant="label"
          color={disabled ? "textSecondary" : "text"}
        />
        {trailing}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  // Border and padding add up to 2 in both states, so selecting doesn't move the content.
  card: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: applyOpacity(colors.accent, 0.04),
  },
  choice: {
    ...layout.wrap,
    alignContent: "center",
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  action: { marginHorizontal: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
});
