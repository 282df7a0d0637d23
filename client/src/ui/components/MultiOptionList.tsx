import type { ReactElement } from "react";
import { View } from "react-native";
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
  function toggleValue(value: Value): void {
    onChange(values.includes(value) ? values.filter(other => other !== value) : [...values, value]);
  }

  return (
    <View role="group">
      {options.map(option => (
        <OptionRow
          key={option.value}
          option={option}
          role="checkbox"
          checked={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}
