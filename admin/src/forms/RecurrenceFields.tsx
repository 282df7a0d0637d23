import { SimpleGrid } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "@/components/DateField";
import { addDays, getIstanbulDate } from "@/domain/time";
import type { FormFields } from "./FormFields";
import { WeekdaysField } from "./WeekdaysField";

interface RecurrenceFieldsProps {
  form: FormFields;
  startLabel: string;
  endLabel: string;
  /** The most days by which `endDate` may follow `startDate`. */
  maxRangeDays: number;
}

/** The inputs of `startDate`, `endDate` and `weekdays`. They keep the range valid. */
export function RecurrenceFields({
  form,
  startLabel,
  endLabel,
  maxRangeDays,
}: RecurrenceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const startProps = form.getInputProps("startDate");
  const endProps = form.getInputProps("endDate");

  function changeStartDate(startDate: string | null): void {
    if (!startDate) return;
    const maxEndDate = addDays(startDate, maxRangeDays);
    startProps.onChange(startDate);
    if (endProps.value < startDate) endProps.onChange(startDate);
    if (endProps.value > maxEndDate) endProps.onChange(maxEndDate);
  }

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <DateField
          label={startLabel}
          minDate={getIstanbulDate(new Date())}
          {...startProps}
          onChange={changeStartDate}
        />
        <DateField
          label={endLabel}
          minDate={startProps.value}
          maxDate={addDays(startProps.value, maxRangeDays)}
          {...endProps}
        />
      </SimpleGrid>
      <WeekdaysField label={t("availability.weekdays")} {...form.getInputProps("weekdays")} />
    </>
  );
}
