import { type Meal, type StaffTableSchedule, saveTableSchedule } from "@meltem/api-client";
import { zSaveTableScheduleRequest } from "@meltem/api-client/zod";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { type ApiForm, useApiForm } from "@/forms/useApiForm";
import { createMealHoursSchema } from "../mealHours";
import { loadSchedule, type ScheduleProps } from "../tableQueries";
import {
  applyMealOverrides,
  getMealOverrides,
  type MealOverrideValues,
  mapMeals,
} from "./exceptions";

export interface ExceptionValues {
  date: string;
  meals: Record<Meal, MealOverrideValues>;
  /** The version of the schedule that `meals` are applied to. */
  base: StaffTableSchedule;
}

export interface ExceptionFormOptions extends ScheduleProps {
  initialDate: string;
  onClose: () => void;
}

export function toExceptionValues(base: StaffTableSchedule, date: string): ExceptionValues {
  return { date, meals: getMealOverrides(base, date), base };
}

export function useExceptionForm({
  venueId,
  schedule,
  initialDate,
  onClose,
}: ExceptionFormOptions): ApiForm<ExceptionValues> {
  const { t } = useTranslation();
  const mealSchemas = mapMeals(meal =>
    z.discriminatedUnion("mode", [
      z.object({ mode: z.enum(["weekly", "closed"]) }),
      z.object({ mode: z.literal("custom"), hours: createMealHoursSchema(meal, t) }),
    ]),
  );
  const form: ApiForm<ExceptionValues> = useApiForm({
    schema: z.object({
      date: z.iso.date(),
      meals: z.object(mealSchemas),
      base: zSaveTableScheduleRequest,
    }),
    initialValues: toExceptionValues(schedule, initialDate),
    sendRequest: ({ base, date, meals }) =>
      saveTableSchedule({ path: { venueId }, body: applyMealOverrides(base, date, meals) }),
    versioning: {
      loadLatest: () => loadSchedule(venueId),
      toValues: latest => toExceptionValues(latest, form.getValues().date),
    },
    successMessage: t("tables.saved"),
    onSuccess: onClose,
  });
  return form;
}
