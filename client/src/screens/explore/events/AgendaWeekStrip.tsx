import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DateFilter } from "@/domain/events/agenda";
import { addDays, type IsoDate } from "@/domain/time";
import { SCHEDULE_DAYS_AHEAD } from "@/hooks/eventSchedule";
import { useFormatters } from "@/hooks/formatters";
import { useWeekStripDays } from "@/hooks/useWeekStripDays";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { WeekStrip } from "@/ui/components/WeekStrip";
import { markDays } from "@/ui/markDays";
import { spacing } from "@/ui/tokens";
import type { Agenda } from "./useAgenda";

type AgendaWeekStripProps = {
  agenda: Agenda;
  today: IsoDate;
  onChange(dates: DateFilter): void;
  onOpenCalendar(): void;
};

/** A tap shows only that day; a second tap shows every day again. */
export function AgendaWeekStrip({
  agenda: { span, markedDates },
  today,
  onChange,
  onOpenCalendar,
}: AgendaWeekStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatDateRange } = useFormatters();
  const days = useWeekStripDays(today, addDays(today, SCHEDULE_DAYS_AHEAD));
  const selectedDate = span?.startDate === span?.endDate ? span?.startDate : undefined;
  const title =
    span && !selectedDate
      ? formatDateRange(span.startDate, span.endDate)
      : formatMonth(selectedDate ?? today);

  return (
    <View style={styles.container}>
      <SectionHeader
        variant="subheading"
        title={title}
        action={{ label: t("events.agenda.calendar"), onPress: onOpenCalendar }}
      />
      <WeekStrip
        days={markDays(days, markedDates, t("events.agenda.marked"))}
        value={selectedDate}
        onChange={date => onChange(date === selectedDate ? {} : { startDate: date, endDate: date })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingTop: spacing.sm, marginBottom: -spacing.xs },
});
