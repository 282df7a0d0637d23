import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../tokens";
import type { Option } from "../types";
import { Icon } from "./Icon";
import { ListRow, type ListRowContent } from "./ListRow";

export type ListOption<Value> = Option<Value> & ListRowContent;

type OptionRowProps = {
  option: ListOption<unknown>;
  role: "radio" | "checkbox";
  checked: boolean;
  onPress: () => void;
};

export function OptionRow({ option, role, checked, onPress }: OptionRowProps): ReactElement {
  return (
    <ListRow
      title={option.label}
      subtitle={option.subtitle}
      icon={option.icon}
      iconColor={option.iconColor}
      disabled={option.disabled}
      role={role}
      aria-checked={checked}
      onPress={onPress}
      trailing={
        <View style={[styles.indicator, styles[role], checked && styles.checked]}>
          {checked && <Icon icon={Check} size={sizes.iconSmall} color="textInverse" />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.textDisabled,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: 6 },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
