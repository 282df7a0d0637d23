import { Chip, Group, Input } from "@mantine/core";
import type { ReactElement } from "react";

interface ChipFieldProps {
  label: string;
  options: { value: string; label: string }[];
  value?: string[];
  error?: string;
  onChange: (value: string[]) => void;
}

export function ChipField({
  label,
  options,
  value,
  error,
  onChange,
}: ChipFieldProps): ReactElement {
  return (
    <Input.Wrapper role="group" aria-label={label} label={label} labelElement="div" error={error}>
      <Chip.Group multiple value={value} onChange={onChange}>
        <Group gap="xs">
          {options.map(option => (
            <Chip key={option.value} value={option.value}>
              {option.label}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
    </Input.Wrapper>
  );
}
