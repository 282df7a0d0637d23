import { type ReactElement, useState } from "react";
import { joinFacts } from "@/domain/joinFacts";
import { Chip } from "@/ui/components/Chip";
import { MultiOptionList } from "@/ui/components/MultiOptionList";
import type { ListOption } from "@/ui/components/OptionRow";
import { joinLabels } from "@/ui/joinLabels";
import { FilterSheet } from "./FilterSheet";
import type { ResultKind } from "./ResultCount";

type MultiFilterChipProps<Value> = {
  title: string;
  options: readonly ListOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  resultCount: number;
  resultKind?: ResultKind;
};

/** A chip that names its selection and opens a sheet of checkboxes. */
export function MultiFilterChip<Value extends string>({
  title,
  options,
  values,
  onChange,
  resultCount,
  resultKind,
}: MultiFilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const labels = options
    .filter(option => values.includes(option.value))
    .map(option => option.label);
  const summary = labels.length > 1 ? joinFacts(title, String(labels.length)) : labels[0];

  return (
    <>
      <Chip
        dropdown
        label={summary ?? title}
        aria-label={joinLabels(title, ...labels)}
        selected={values.length > 0}
        onPress={() => setIsOpen(true)}
      />
      <FilterSheet
        visible={isOpen}
        title={title}
        resultCount={resultCount}
        resultKind={resultKind}
        onClear={() => onChange([])}
        onClose={() => setIsOpen(false)}
      >
        <MultiOptionList options={options} values={values} onChange={onChange} />
      </FilterSheet>
    </>
  );
}
