import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DateStrip } from "@/components/DateStrip";
import type { DateFilter } from "@/domain/events/agenda";
import { addDays, type IsoDate } from "@/domain/time";
import { SCHEDULE_DAYS_AHEAD } from "@/hooks/eventSchedule";
import { useFormatters } from "@/hooks/formatters";
import { SectionHeader } from "@/ui/components/SectionHeader";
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
      <DateStrip
        minDate={today}
        maxDate={addDays(today, SCHEDULE_DAYS_AHEAD)}
        markedDates={markedDates}
        markedLabel={t("events.agenda.marked")}
        highlightedSpan={span}
        value={selectedDate}
        onChange={date => onChange(date === selectedDate ? {} : { startDate: date, endDate: date })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingTop: spacing.sm, marginBottom: -spacing.xs },
});
