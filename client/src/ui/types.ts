export type Option<Value> = { value: Value; label: string };

export type SingleChoiceProps<Value, Item = Option<Value>> = {
  options: readonly Item[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};
