import CalendarX from "lucide-react-native/icons/calendar-x";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { DateStripPicker } from "@/components/DateStripPicker";
import { listSessionDates, type ScheduledSession } from "@/domain/events/sessions";
import { addDays, countNights, type IsoDate } from "@/domain/time";
import { useFormatters } from "@/hooks/formatters";
import { Notice } from "@/ui/components/Notice";

type SessionDatePickerProps = {
  sessions: ScheduledSession[];
  value: IsoDate;
  onChange(date: IsoDate): void;
};

const MIN_STRIP_DAY_COUNT = 7;

/** Marks the days that have sessions, and offers the nearest one on a day that has none. */
export function SessionDatePicker({
  sessions,
  value,
  onChange,
}: SessionDatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatLongDate } = useFormatters();
  const dates = useMemo(() => listSessionDates(sessions), [sessions]);
  const firstDate = dates[0] ?? value;
  const lastDate = dates.at(-1) ?? value;
  const dayCount = Math.max(countNights(firstDate, lastDate) + 1, MIN_STRIP_DAY_COUNT);
  const nearestDate = dates.find(date => date >= value) ?? lastDate;

  return (
    <>
      <DateStripPicker
        value={value}
        minDate={firstDate}
        maxDate={addDays(firstDate, dayCount - 1)}
        markedDates={dates}
        markedLabel={t("events.sessions.marked")}
        onChange={onChange}
      />
      {nearestDate !== value && (
        <Notice
          tone="neutral"
          icon={CalendarX}
          message={t("events.sessions.noneOnDate", { date: formatLongDate(value) })}
          action={{
            label: t("events.sessions.showNextDate", { date: formatDayAndMonth(nearestDate) }),
            onPress: () => onChange(nearestDate),
          }}
        />
      )}
    </>
  );
}
