import { SimpleGrid } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FormFields } from "@/forms/FormFields";
import { NumberField } from "@/forms/ParsedInputs";

interface DurationCapacityFieldsProps {
  form: FormFields;
  isDurationLocked?: boolean;
}

export function DurationCapacityFields({
  form,
  isDurationLocked,
}: DurationCapacityFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SimpleGrid cols={2}>
      <NumberField
        inputMode="numeric"
        label={t("sessions.duration")}
        disabled={isDurationLocked}
        {...form.getInputProps("durationMinutes")}
      />
      <NumberField
        inputMode="numeric"
        label={t("sessions.capacity")}
        {...form.getInputProps("capacity")}
      />
    </SimpleGrid>
  );
}
