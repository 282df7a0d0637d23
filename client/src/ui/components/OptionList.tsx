import type { ReactElement } from "react";
import { View } from "react-native";
import type { SingleChoiceProps } from "../types";
import { type ListOption, OptionRow } from "./OptionRow";

export function OptionList<Value extends string | number>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value, ListOption<Value>>): ReactElement {
  return (
    <View role="radiogroup">
      {options.map(option => (
        <OptionRow
          key={option.value}
          option={option}
          role="radio"
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
