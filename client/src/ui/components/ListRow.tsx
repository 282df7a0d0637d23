import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { joinLabels } from "../joinLabels";
import { type ColorName, layout, sizes, spacing } from "../tokens";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { TextPair } from "./TextPair";
import { Touchable, type TouchableProps } from "./Touchable";

export type ListRowContent = {
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  disabled?: boolean;
};

type ListRowProps = ListRowContent &
  Pick<TouchableProps, "role" | "aria-checked" | "style"> & {
    title: string;
    onPress: () => void;
    /** The current setting, before the chevron. */
    value?: string;
    /** Replaces the chevron. It is part of the row's touch target, so it can't be a control. */
    trailing?: ReactNode;
    destructive?: boolean;
  };

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  value,
  onPress,
  trailing = <Icon icon={ChevronRight} color="textSecondary" />,
  destructive = false,
  style,
  ...props
}: ListRowProps): ReactElement {
  return (
    <Touchable
      {...props}
      aria-label={joinLabels(title, subtitle, value)}
      onPress={() => onPress()}
      style={[styles.row, props.disabled && styles.disabled, style]}
    >
      {icon && <IconTile icon={icon} color={destructive ? "danger" : iconColor} />}
      <TextPair
        title={title}
        subtitle={subtitle}
        variant="label"
        color={destructive ? "danger" : "text"}
      />
      {value ? (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: sizes.field, paddingVertical: spacing.sm },
  disabled: { opacity: 0.5 },
  value: { maxWidth: "40%" },
});
