import { type Meal, type StaffTableSchedule, saveTableSchedule } from "@meltem/api-client";
import { zSaveTableScheduleRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Notice } from "@/components/Notice";
import { WEEKDAYS } from "@/domain/time";
import { FormDialog } from "@/forms/FormDialog";
import { AddItemButton, ListField } from "@/forms/ListField";
import { useApiForm } from "@/forms/useApiForm";
import { WeekdaysField } from "@/forms/WeekdaysField";
import { useFormatters } from "@/hooks/useFormatters";
import { MealHoursFields } from "../MealHoursFields";
import { createMealHoursSchema, DEFAULT_HOURS, type MealHoursValues } from "../mealHours";
import { loadSchedule, type ScheduleProps } from "../tableQueries";
import {
  assignWeekdays,
  groupMealHours,
  type HoursGroup,
  listClosedWeekdays,
  replaceMealHours,
} from "./hoursGroups";

interface MealValues {
  groups: HoursGroup<MealHoursValues>[];
  /** The version of the schedule that `groups` are applied to. */
  base: StaffTableSchedule;
}

interface MealDialogProps extends ScheduleProps {
  meal: Meal;
  /** A new meal starts with the default hours on every day. */
  isNew: boolean;
  onClose: () => void;
}

export function MealDialog({
  venueId,
  schedule,
  meal,
  isNew,
  onClose,
}: MealDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const form = useApiForm({
    schema: z.object({
      groups: z.array(
        z.object({ weekdays: z.array(z.int()).min(1), hours: createMealHoursSchema(meal, t) }),
      ),
      base: zSaveTableScheduleRequest,
    }),
    initialValues: toValues(schedule),
    sendRequest: ({ groups, base }) =>
      saveTableSchedule({
        path: { venueId },
        body: { ...base, weekly: replaceMealHours(base.weekly, meal, groups) },
      }),
    versioning: { loadLatest: () => loadSchedule(venueId), toValues },
    successMessage: t("tables.saved"),
    onSuccess: onClose,
  });
  const { groups } = form.values;
  const closedWeekdays = listClosedWeekdays(groups);

  function toValues(base: StaffTableSchedule): MealValues {
    const savedGroups = groupMealHours(base.weekly, meal);
    const defaultGroup = { weekdays: WEEKDAYS, hours: DEFAULT_HOURS[meal] };
    return { base, groups: isNew && savedGroups.length === 0 ? [defaultGroup] : savedGroups };
  }

  function addGroup(): void {
    const hours = groups.at(-1)?.hours ?? DEFAULT_HOURS[meal];
    form.insertListItem("groups", { weekdays: closedWeekdays, hours: { ...hours } });
  }

  return (
    <FormDialog
      title={t("tables.weekly.editTitle", { meal: t(`catalogue.meals.${meal}`) })}
      form={form}
      onClose={onClose}
    >
      <ListField
        form={form}
        path="groups"
        items={groups}
        getItemName={(_, index) =>
          index === 0 ? t("tables.weekly.firstGroup") : t("tables.weekly.otherGroup", { index })
        }
        renderItem={(path, group) => (
          <>
            <WeekdaysField
              label={t("availability.weekdays")}
              {...form.getInputProps(`${path}.weekdays`)}
              onChange={weekdays => {
                form.clearFieldError(`${path}.weekdays`);
                form.setFieldValue("groups", assignWeekdays(groups, group, weekdays));
              }}
            />
            <MealHoursFields form={form} path={`${path}.hours`} />
          </>
        )}
      />
      {groups.length === 0 && <Notice tone="warning">{t("tables.weekly.removed")}</Notice>}
      {groups.length > 0 && closedWeekdays.length > 0 && (
        <Notice tone="info">
          {t("tables.weekly.closedOn", { weekdays: closedWeekdays.map(formatWeekday) })}
        </Notice>
      )}
      {groups.length < WEEKDAYS.length && (
        <AddItemButton
          label={t("tables.weekly.addGroup")}
          listError={form.errors.groups}
          onClick={addGroup}
        />
      )}
    </FormDialog>
  );
}
