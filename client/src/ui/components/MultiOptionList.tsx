import type { ReactElement } from "react";
import { View } from "react-native";
import { toggleItem } from "../toggleItem";
import { type ListOption, OptionRow } from "./OptionRow";

type MultiOptionListProps<Value> = {
  options: readonly ListOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
};

export function MultiOptionList<Value extends string | number>({
  options,
  values,
  onChange,
}: MultiOptionListProps<Value>): ReactElement {
  return (
    <View role="group">
      {options.map(option => (
        <OptionRow
          key={option.value}
          option={option}
          role="checkbox"
          checked={values.includes(option.value)}
          onPress={() => onChange(toggleItem(values, option.value))}
        />
      ))}
    </View>
  );
}
