import { ActionIcon, Button, Input } from "@mantine/core";
import { Clock, Copy } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { WEEKDAYS } from "@/domain/time";
import type { ApiForm } from "@/forms/useApiForm";
import { useFormatters } from "@/hooks/useFormatters";
import type { VenueValues } from "../venueValues";
import { CopyHoursDialog } from "./CopyHoursDialog";
import { DayHours } from "./DayHours";
import { FULL_DAY_PERIOD, type Period, replaceDayPeriods } from "./periods";

export function WeeklyHoursSection({ form }: { form: ApiForm<VenueValues> }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const [sourceWeekday, setSourceWeekday] = useState<number | null>(null);
  const hours = form.values.openingHours;
  const entries = hours.map((period, index) => ({ path: `openingHours.${index}`, period }));

  function setPeriods(weekdays: number[], periods: Period[]): void {
    form.setFieldValue("openingHours", replaceDayPeriods(hours, weekdays, periods));
    // Errors are stored by index, and the indexes have changed.
    for (const path of Object.keys(form.errors)) {
      if (path.startsWith("openingHours")) form.clearFieldError(path);
    }
  }

  return (
    <SectionCard
      title={t("venues.hours.title")}
      description={t("venues.hours.description")}
      actions={
        <Button
          variant="default"
          leftSection={<Clock size={18} />}
          onClick={() => setPeriods(WEEKDAYS, [FULL_DAY_PERIOD])}
        >
          {t("venues.hours.alwaysOpen")}
        </Button>
      }
    >
      <div>
        {WEEKDAYS.map(weekday => (
          <DayHours
            key={weekday}
            form={form}
            label={formatWeekday(weekday)}
            entries={entries.filter(({ period }) => period.weekday === weekday)}
            onChange={periods => setPeriods([weekday], periods)}
            actions={
              <ActionIcon
                aria-label={t("venues.hours.copy.open")}
                title={t("venues.hours.copy.open")}
                onClick={() => setSourceWeekday(weekday)}
              >
                <Copy size={18} />
              </ActionIcon>
            }
          />
        ))}
      </div>
      {form.errors.openingHours && <Input.Error>{form.errors.openingHours}</Input.Error>}
      {sourceWeekday !== null && (
        <CopyHoursDialog
          sourceWeekday={sourceWeekday}
          onCopy={weekdays =>
            setPeriods(
              weekdays,
              hours.filter(({ weekday }) => weekday === sourceWeekday),
            )
          }
          onClose={() => setSourceWeekday(null)}
        />
      )}
    </SectionCard>
  );
}
