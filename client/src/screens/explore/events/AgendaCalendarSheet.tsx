import { useNavigation } from "@react-navigation/native";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FilterSheet } from "@/components/filters/FilterSheet";
import type { DateFilter } from "@/domain/events/agenda";
import { joinFacts } from "@/domain/joinFacts";
import { addDays, type IsoDate } from "@/domain/time";
import { SCHEDULE_DAYS_AHEAD } from "@/hooks/eventSchedule";
import { useFormatters } from "@/hooks/formatters";
import { useCalendarLabels } from "@/hooks/useCalendarLabels";
import { Chip } from "@/ui/components/Chip";
import { ChipRow } from "@/ui/components/ChipRow";
import { getMonth } from "@/ui/components/calendar/calendarDates";
import { RangeCalendar } from "@/ui/components/RangeCalendar";
import { sizes, spacing } from "@/ui/tokens";
import type { Agenda } from "./useAgenda";

type AgendaCalendarSheetProps = {
  agenda: Agenda;
  today: IsoDate;
  value: DateFilter;
  onChange(dates: DateFilter): void;
  onClose(): void;
};

/** The month view: it picks a date range, and lists the programmes whose days it tints. */
export function AgendaCalendarSheet({
  agenda,
  today,
  value,
  onChange,
  onClose,
}: AgendaCalendarSheetProps): ReactElement {
  const { span, markedDates, programmes, resultCount } = agenda;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatters();
  const calendarLabels = useCalendarLabels();
  const [month, setMonth] = useState(getMonth(span?.startDate ?? today));
  const monthProgrammes = programmes.filter(
    ({ startDate, endDate }) => getMonth(startDate) <= month && month <= getMonth(endDate),
  );

  return (
    <FilterSheet
      visible
      title={t("events.agenda.chooseDates")}
      resultCount={resultCount}
      resultKind="event"
      onClear={() => onChange({})}
      onClose={onClose}
    >
      <View>
        <RangeCalendar
          value={typeof value === "string" ? { ...span } : value}
          today={today}
          minDate={today}
          maxDate={addDays(today, SCHEDULE_DAYS_AHEAD)}
          markedDates={markedDates}
          periods={programmes}
          labels={{ ...calendarLabels, marked: t("events.agenda.marked") }}
          onChange={onChange}
          onMonthChange={setMonth}
        />
        <ChipRow style={styles.legend}>
          {monthProgrammes.map(({ id, title, startDate, endDate }) => (
            <Chip
              key={id}
              variant="field"
              icon={Sparkles}
              iconColor="events"
              label={joinFacts(title, formatDateRange(startDate, endDate))}
              onPress={() => navigation.navigate("Programme", { programmeId: id })}
            />
          ))}
        </ChipRow>
      </View>
    </FilterSheet>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the month buttons still in a month without programmes.
  legend: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    marginHorizontal: -spacing.gutter,
    marginBottom: -spacing.md,
  },
});
