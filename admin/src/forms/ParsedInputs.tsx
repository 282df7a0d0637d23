import { TextInput, type TextInputProps } from "@mantine/core";
import { type ReactElement, useState } from "react";
import { parseDecimal, parseTime } from "@/domain/typedValues";

/** Null while the input is empty. Text that cannot be parsed is kept, and fails validation. */
export type NumberValue = number | string | null;

export interface ValueInputProps extends Omit<TextInputProps, "value" | "onChange"> {
  value?: NumberValue;
  onChange: (value: NumberValue) => void;
}

/** A 24-hour `HH:MM` input, whatever the browser's locale. */
export function TimeField(props: ValueInputProps): ReactElement {
  return (
    <ParsedInput
      inputMode="numeric"
      placeholder="--:--"
      parseText={text => parseTime(text) ?? text}
      {...props}
    />
  );
}

export function NumberField({
  maxFractionDigits = 2,
  ...props
}: ValueInputProps & { maxFractionDigits?: number }): ReactElement {
  function parseText(text: string): NumberValue {
    return text.trim() === "" ? null : (parseDecimal(text, maxFractionDigits) ?? text);
  }
  return <ParsedInput inputMode="decimal" parseText={parseText} {...props} />;
}

interface ParsedInputProps extends ValueInputProps {
  parseText: (text: string) => NumberValue;
  /** Shown in place of `value` while the input is not being edited. */
  formattedValue?: string;
}

/** Reports the parsed value at each keystroke, and shows the text as typed until it loses focus. */
export function ParsedInput({
  value,
  onChange,
  onBlur,
  parseText,
  formattedValue,
  ...inputProps
}: ParsedInputProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTypedTextCurrent = typedText !== null && parseText(typedText) === value;
  return (
    <TextInput
      autoComplete="off"
      {...inputProps}
      value={isTypedTextCurrent ? typedText : (formattedValue ?? value ?? "")}
      onChange={({ currentTarget }) => {
        setTypedText(currentTarget.value);
        onChange(parseText(currentTarget.value));
      }}
      onBlur={event => {
        setTypedText(null);
        onBlur?.(event);
      }}
    />
  );
}
