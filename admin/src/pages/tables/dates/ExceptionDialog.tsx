import { Button, Divider, Group, Input, SegmentedControl, Stack } from "@mantine/core";
import type { Meal } from "@meltem/api-client";
import { zMeal } from "@meltem/api-client/zod";
import { CalendarOff } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "@/components/DateField";
import { Notice } from "@/components/Notice";
import { getWeekday } from "@/domain/dates";
import { sumBookedCounts } from "@/domain/occupancy";
import { getIstanbulDate } from "@/domain/time";
import { FormDialog } from "@/forms/FormDialog";
import { mergeEdits } from "@/forms/mergeEdits";
import type { ApiForm } from "@/forms/useApiForm";
import { MealHoursFields } from "../MealHoursFields";
import { MealLabel } from "../MealLabel";
import { useSlotsQuery } from "../tableQueries";
import { findWeeklyHours } from "../weekly/hoursGroups";
import { OVERRIDE_MODES } from "./exceptions";
import {
  type ExceptionFormOptions,
  type ExceptionValues,
  toExceptionValues,
  useExceptionForm,
} from "./useExceptionForm";

export function ExceptionDialog(props: ExceptionFormOptions): ReactElement {
  const { t } = useTranslation();
  const form = useExceptionForm(props);
  const { date, meals, base } = form.values;
  const { data: slots = [] } = useSlotsQuery(props.venueId, date);
  const affectedGuestCount = sumBookedCounts(
    slots.filter(slot => meals[slot.meal].mode !== "weekly"),
  );

  /** Loads the exceptions of `nextDate`, and keeps the unsaved edits on top of them. */
  function changeDate(nextDate: string | null): void {
    if (!nextDate) return;
    const savedValues = toExceptionValues(base, nextDate);
    const { values } = mergeEdits(form.getInitialValues(), form.getValues(), savedValues);
    form.setInitialValues(savedValues);
    form.setValues(values);
  }

  function closeAllMeals(): void {
    for (const meal of zMeal.options) form.setFieldValue(`meals.${meal}.mode`, "closed");
  }

  return (
    <FormDialog title={t("tables.exceptions.editTitle")} form={form} onClose={props.onClose}>
      <Group align="flex-end" gap="sm">
        <DateField
          label={t("availability.date")}
          flex="1 1 14rem"
          minDate={getIstanbulDate(new Date())}
          value={date}
          onChange={changeDate}
        />
        <Button variant="default" leftSection={<CalendarOff size={18} />} onClick={closeAllMeals}>
          {t("tables.exceptions.closeDay")}
        </Button>
      </Group>
      {zMeal.options.map(meal => (
        <MealOverrideFields key={meal} form={form} meal={meal} />
      ))}
      {affectedGuestCount > 0 && (
        <Notice tone="warning">
          {t("tables.exceptions.booked", { count: affectedGuestCount })}
        </Notice>
      )}
    </FormDialog>
  );
}

interface MealOverrideFieldsProps {
  form: ApiForm<ExceptionValues>;
  meal: Meal;
}

function MealOverrideFields({ form, meal }: MealOverrideFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { date, base } = form.values;
  const { value, error, onChange } = form.getInputProps(`meals.${meal}.mode`);
  const weeklyHours = findWeeklyHours(base.weekly, meal, getWeekday(date));
  const mealName = t(`catalogue.meals.${meal}`);
  return (
    <Stack gap="sm" role="group" aria-label={mealName}>
      <Divider />
      <Group justify="space-between" gap="xs">
        <MealLabel
          meal={meal}
          caption={
            weeklyHours
              ? t("tables.exceptions.usually", weeklyHours)
              : t("tables.exceptions.usuallyClosed")
          }
        />
        <SegmentedControl
          aria-label={mealName}
          w={{ base: "100%", xs: "auto" }}
          data={OVERRIDE_MODES.map(mode => ({
            value: mode,
            label: t(`tables.exceptions.modes.${mode}`),
          }))}
          value={value}
          onChange={onChange}
        />
      </Group>
      {error && <Input.Error>{error}</Input.Error>}
      {value === "custom" && <MealHoursFields form={form} path={`meals.${meal}.hours`} />}
    </Stack>
  );
}
