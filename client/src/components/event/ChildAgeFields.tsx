import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type AgeRange, type ChildAge, isAgeInRange } from "@/domain/events/ageRange";
import { formatAge, formatAgeRange } from "@/domain/events/eventLabels";
import { ChoiceGrid } from "@/ui/components/ChoiceGrid";
import { Grid } from "@/ui/components/Grid";
import { SelectField } from "@/ui/components/SelectField";
import { Sheet } from "@/ui/components/Sheet";
import { Text } from "@/ui/components/Text";
import { AGE_COLUMN_COUNT, useAgeOptions } from "./useAgeOptions";

type ChildAgeFieldsProps = {
  ages: ChildAge[];
  onChange(ages: ChildAge[]): void;
  /** An age outside it gets an error that names the range. */
  range?: AgeRange;
};

/** One field per item of `ages`; each opens a sheet of ages. */
export function ChildAgeFields({ ages, onChange, range }: ChildAgeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const options = useAgeOptions();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const rangeLabel = range && formatAgeRange(range, t);
  const fields = ages.map((age, index) => ({ age, index, label: formatFieldLabel(index) }));

  function formatFieldLabel(index: number): string {
    return t("family.ages.fieldLabel", { position: index + 1 });
  }

  function getError(age: ChildAge): string | undefined {
    if (age === null || !range || isAgeInRange(age, range)) return undefined;
    return t("family.ages.outOfRange", { range: rangeLabel });
  }

  function selectAge(selectedAge: number): void {
    onChange(ages.map((age, index) => (index === editedIndex ? selectedAge : age)));
    setEditedIndex(null);
  }

  return (
    <>
      <Grid columnCount={2}>
        {fields.map(({ age, index, label }) => (
          <SelectField
            key={label}
            hideLabel
            label={label}
            placeholder={label}
            value={age === null ? undefined : formatAge(age, t)}
            error={getError(age)}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </Grid>
      {editedIndex !== null && (
        <Sheet
          visible
          title={formatFieldLabel(editedIndex)}
          closeLabel={t("common.close")}
          onClose={() => setEditedIndex(null)}
        >
          {rangeLabel && (
            <Text color="textSecondary">{t("family.ages.outOfRange", { range: rangeLabel })}</Text>
          )}
          <ChoiceGrid
            columnCount={AGE_COLUMN_COUNT}
            options={options}
            value={ages[editedIndex] ?? undefined}
            onChange={selectAge}
          />
        </Sheet>
      )}
    </>
  );
}
