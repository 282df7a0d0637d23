import type { ReactElement } from "react";
import type { Option, SingleChoiceProps } from "../types";
import { ChoiceTile } from "./ChoiceTile";
import { Grid } from "./Grid";

type TileOption<Value> = Option<Value> & {
  caption?: string;
  disabled?: boolean;
  "aria-label"?: string;
};

type ChoiceGridProps<Value> = SingleChoiceProps<Value, TileOption<Value>> & {
  columnCount?: number;
};

export function ChoiceGrid<Value extends string | number>({
  options,
  value,
  onChange,
  columnCount,
}: ChoiceGridProps<Value>): ReactElement {
  return (
    <Grid role="radiogroup" columnCount={columnCount}>
      {options.map(({ value: optionValue, ...tileProps }) => (
        <ChoiceTile
          key={optionValue}
          {...tileProps}
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </Grid>
  );
}
