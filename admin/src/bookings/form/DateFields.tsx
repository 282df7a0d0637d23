import { DatePickerInput } from "@mantine/dates";
import type { BookingLimits } from "@meltem/api-client";
import dayjs from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { addDays, getIstanbulDate } from "@/domain/time";
import { useFormatters } from "@/hooks/useFormatters";
import type { SelectionForm } from "./SelectionForm";

interface DateFieldsProps {
  form: SelectionForm;
  limits: BookingLimits;
}

export function DateFields({ form, limits }: DateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { kind, date, checkOut } = form.values;
  const today = getIstanbulDate(new Date());

  /** The check-out date moves too, so that a stay keeps its length. */
  function changeDate(nextDate: string | null): void {
    if (!nextDate) return;
    const nightCount = dayjs(checkOut).diff(date, "day");
    form.setValues({ date: nextDate, checkOut: addDays(nextDate, nightCount) });
  }

  if (kind !== "room") {
    return (
      <DatePickerInput
        label={t("bookings.fields.date")}
        style={{ gridColumn: "span 2" }}
        valueFormatter={() => formatLongDate(date)}
        // After midnight, a dinner or session that is still running has yesterday's date.
        minDate={addDays(today, -1)}
        maxDate={kind === "table" ? addDays(today, limits.tableSlotDaysAhead) : undefined}
        {...form.getInputProps("date")}
        onChange={changeDate}
      />
    );
  }
  return (
    <>
      <DatePickerInput
        label={t("bookings.fields.checkIn")}
        // A stay in progress may keep its past check-in date.
        excludeDate={day => day < today && day !== form.getInitialValues().date}
        maxDate={addDays(today, limits.maxCheckInDaysAhead)}
        {...form.getInputProps("date")}
        onChange={changeDate}
      />
      <DatePickerInput
        label={t("bookings.fields.checkOut")}
        minDate={addDays(date, 1)}
        maxDate={addDays(date, limits.maxStayNights)}
        {...form.getInputProps("checkOut")}
      />
    </>
  );
}
