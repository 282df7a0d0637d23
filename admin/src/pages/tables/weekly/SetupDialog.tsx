import { Checkbox, Group, SimpleGrid } from "@mantine/core";
import { type Meal, type StaffTableSchedule, saveTableSchedule } from "@meltem/api-client";
import { zMeal, zSaveTableScheduleRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { WEEKDAYS } from "@/domain/time";
import { FormDialog } from "@/forms/FormDialog";
import { NumberField, type NumberValue } from "@/forms/ParsedInputs";
import { useApiForm } from "@/forms/useApiForm";
import { WeekdaysField } from "@/forms/WeekdaysField";
import { MealLabel } from "../MealLabel";
import { DEFAULT_CAPACITY, DEFAULT_HOURS, mealHoursSchema } from "../mealHours";
import { loadSchedule, type ScheduleProps } from "../tableQueries";
import { addDefaultMeals } from "./hoursGroups";

interface SetupValues {
  meals: Meal[];
  weekdays: number[];
  capacity: NumberValue;
  base: StaffTableSchedule;
}

const setupSchema = z
  .object({
    meals: z.array(zMeal).min(1),
    weekdays: z.array(z.int()).min(1),
    capacity: mealHoursSchema.shape.capacity,
    base: zSaveTableScheduleRequest,
  })
  .transform(({ base, ...setup }) => ({ ...base, weekly: addDefaultMeals(base.weekly, setup) }));

function toValues(base: StaffTableSchedule): SetupValues {
  return { meals: ["lunch", "dinner"], weekdays: WEEKDAYS, capacity: DEFAULT_CAPACITY, base };
}

/** Creates a restaurant's first schedule from each meal's default hours. */
export function SetupDialog({
  venueId,
  schedule,
  onClose,
}: ScheduleProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: setupSchema,
    initialValues: toValues(schedule),
    sendRequest: body => saveTableSchedule({ path: { venueId }, body }),
    versioning: { loadLatest: () => loadSchedule(venueId), toValues },
    successMessage: t("tables.saved"),
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={t("tables.setup.title")}
      form={form}
      submitLabel={t("tables.setup.submit")}
      onClose={onClose}
    >
      <Checkbox.Group
        label={t("tables.setup.meals")}
        description={t("tables.setup.mealsHint")}
        {...form.getInputProps("meals")}
      >
        <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs" mb={6}>
          {zMeal.options.map(meal => (
            <Checkbox.Card key={meal} value={meal} p="sm">
              <Group justify="space-between" wrap="nowrap">
                <MealLabel meal={meal} caption={t("tables.hours.range", DEFAULT_HOURS[meal])} />
                <Checkbox.Indicator radius={6} />
              </Group>
            </Checkbox.Card>
          ))}
        </SimpleGrid>
      </Checkbox.Group>
      <WeekdaysField label={t("availability.weekdays")} {...form.getInputProps("weekdays")} />
      <NumberField
        inputMode="numeric"
        label={t("tables.hours.capacity")}
        description={t("tables.setup.capacityHint")}
        {...form.getInputProps("capacity")}
      />
    </FormDialog>
  );
}
