import type { LucideIcon } from "lucide-react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { joinLabels } from "../joinLabels";
import { type ColorName, layout } from "../tokens";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type FactRowProps = {
  icon: LucideIcon;
  iconColor?: ColorName;
  label: string;
  value: string;
  onPress?: () => void;
  /** For a row that shows and hides details below itself. */
  expanded?: boolean;
};

function getChevron(expanded: boolean | undefined): LucideIcon {
  if (expanded === undefined) return ChevronRight;
  return expanded ? ChevronUp : ChevronDown;
}

export function FactRow({
  icon,
  iconColor,
  label,
  value,
  onPress,
  expanded,
}: FactRowProps): ReactElement {
  const content = (
    <>
      <IconTile icon={icon} color={iconColor} />
      <View style={layout.fill}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={joinLabels(label, value)}
      aria-expanded={expanded}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon icon={getChevron(expanded)} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: 6 },
});
