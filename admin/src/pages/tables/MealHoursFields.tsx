import { SimpleGrid } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FormFields } from "@/forms/FormFields";
import { NumberField, TimeField } from "@/forms/ParsedInputs";

const TIME_FIELDS = ["firstTime", "lastTime"] as const;
const NUMBER_FIELDS = ["intervalMinutes", "capacity", "durationMinutes"] as const;

export function MealHoursFields({ form, path }: { form: FormFields; path: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SimpleGrid cols={2} spacing="sm">
        {TIME_FIELDS.map(field => (
          <TimeField
            key={field}
            label={t(`tables.hours.${field}`)}
            {...form.getInputProps(`${path}.${field}`)}
          />
        ))}
      </SimpleGrid>
      <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
        {NUMBER_FIELDS.map(field => (
          <NumberField
            key={field}
            inputMode="numeric"
            label={t(`tables.hours.${field}`)}
            {...form.getInputProps(`${path}.${field}`)}
          />
        ))}
      </SimpleGrid>
    </>
  );
}
