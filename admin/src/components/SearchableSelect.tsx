import { Select, type SelectProps } from "@mantine/core";
import type { ReactElement } from "react";
import { filterOptions } from "./filterOptions";

/** Selects its text on focus, so that typing starts a new search. */
export function SearchableSelect(props: SelectProps): ReactElement {
  return (
    <Select
      searchable
      filter={filterOptions}
      onFocusCapture={event => event.currentTarget.select()}
      {...props}
    />
  );
}
