import { SimpleGrid } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FormFields } from "./FormFields";
import { NumberField, type NumberValue } from "./ParsedInputs";

export interface AgeRangeValues {
  ageMin: NumberValue;
  ageMax: NumberValue;
}

export function AgeRangeFields({
  form,
}: {
  form: FormFields & { values: AgeRangeValues };
}): ReactElement {
  const { t } = useTranslation();
  const { ageMin, ageMax } = form.values;
  const ageMaxProps = form.getInputProps("ageMax");
  // The server refuses a reversed range, but its reason is not translated.
  const isReversed = typeof ageMin === "number" && typeof ageMax === "number" && ageMin > ageMax;
  return (
    <SimpleGrid cols={2}>
      <NumberField
        label={t("content.ageMin")}
        placeholder={t("content.noAgeLimit")}
        {...form.getInputProps("ageMin")}
      />
      <NumberField
        label={t("content.ageMax")}
        placeholder={t("content.noAgeLimit")}
        {...ageMaxProps}
        error={ageMaxProps.error && isReversed ? t("content.ageOrder") : ageMaxProps.error}
      />
    </SimpleGrid>
  );
}
