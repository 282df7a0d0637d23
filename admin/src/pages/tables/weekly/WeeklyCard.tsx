import { ActionIcon, Button, Group, Stack } from "@mantine/core";
import type { Meal } from "@meltem/api-client";
import { zMeal } from "@meltem/api-client/zod";
import { Pencil, Plus } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { WEEKDAYS } from "@/domain/time";
import { useFormatters } from "@/hooks/useFormatters";
import { MealLabel } from "../MealLabel";
import type { MealHours } from "../mealHours";
import type { ScheduleProps } from "../tableQueries";
import { findWeeklyHours, hasMeal } from "./hoursGroups";
import { MealDialog } from "./MealDialog";
import classes from "./WeeklyCard.module.css";

export function WeeklyCard({ venueId, schedule }: ScheduleProps): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<{ meal: Meal; isNew: boolean } | null>(null);
  const servedMeals = zMeal.options.filter(meal => hasMeal(schedule.weekly, meal));
  const otherMeals = zMeal.options.filter(meal => !servedMeals.includes(meal));
  return (
    <SectionCard
      title={t("tables.weekly.title")}
      description={t("tables.weekly.description")}
      actions={
        <Group gap="xs">
          {otherMeals.map(meal => (
            <Button
              key={meal}
              variant="default"
              aria-label={t("tables.weekly.addMeal", { meal: t(`catalogue.meals.${meal}`) })}
              leftSection={<Plus size={18} />}
              onClick={() => setDialog({ meal, isNew: true })}
            >
              {t(`catalogue.meals.${meal}`)}
            </Button>
          ))}
        </Group>
      }
    >
      <Stack gap="sm">
        {servedMeals.map(meal => (
          <div key={meal} className={classes.row}>
            <MealLabel meal={meal} />
            <dl className={classes.days}>
              {WEEKDAYS.map(weekday => (
                <WeekdayHours
                  key={weekday}
                  weekday={weekday}
                  hours={findWeeklyHours(schedule.weekly, meal, weekday)}
                />
              ))}
            </dl>
            <ActionIcon
              aria-label={t("content.edit", { name: t(`catalogue.meals.${meal}`) })}
              onClick={() => setDialog({ meal, isNew: false })}
            >
              <Pencil size={18} />
            </ActionIcon>
          </div>
        ))}
      </Stack>
      {dialog && (
        <MealDialog
          venueId={venueId}
          schedule={schedule}
          {...dialog}
          onClose={() => setDialog(null)}
        />
      )}
    </SectionCard>
  );
}

function WeekdayHours({ weekday, hours }: { weekday: number; hours?: MealHours }): ReactElement {
  const { t } = useTranslation();
  const { formatShortWeekday } = useFormatters();
  return (
    <div className={classes.day} data-closed={!hours}>
      <dt>{formatShortWeekday(weekday)}</dt>
      <dd className={classes.times}>
        {hours ? t("tables.hours.range", hours) : t("availability.closed")}
      </dd>
      {hours && <dd>{t("tables.hours.pacing", hours)}</dd>}
    </div>
  );
}
