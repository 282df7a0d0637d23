import { TextInput } from "@mantine/core";
import { Search } from "lucide-react";
import type { ReactElement } from "react";

interface SearchInputProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** The search field of a `FilterBar`. */
export function SearchInput({ label, value, onChange }: SearchInputProps): ReactElement {
  return (
    <TextInput
      type="search"
      flex="2 1 16rem"
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={18} />}
      value={value}
      onChange={event => onChange(event.currentTarget.value)}
    />
  );
}
