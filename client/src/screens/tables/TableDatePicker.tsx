import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { TableDateRange } from "@/domain/tableDates";
import { getIstanbulDate, type IsoDate } from "@/domain/time";
import { useCalendarLabels } from "@/hooks/useCalendarLabels";
import { useFormatters } from "@/hooks/useFormatters";
import { useNow } from "@/hooks/useNow";
import { useWeekStripDays } from "@/hooks/useWeekStripDays";
import { Calendar } from "@/ui/components/Calendar";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { Sheet } from "@/ui/components/Sheet";
import { WeekStrip } from "@/ui/components/WeekStrip";
import { spacing } from "@/ui/tokens";

type TableDatePickerProps = TableDateRange & { value: IsoDate; onChange(date: IsoDate): void };

export function TableDatePicker({
  value,
  onChange,
  minDate,
  maxDate,
}: TableDatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const calendarLabels = useCalendarLabels();
  const today = getIstanbulDate(useNow());
  const days = useWeekStripDays(minDate, maxDate);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function selectCalendarDate(date: IsoDate): void {
    setIsCalendarOpen(false);
    onChange(date);
  }

  return (
    <View style={styles.picker}>
      <SectionHeader
        variant="subheading"
        title={formatMonth(value)}
        action={{ label: t("tables.calendar"), onPress: () => setIsCalendarOpen(true) }}
      />
      <WeekStrip days={days} value={value} onChange={onChange} />
      <Sheet
        visible={isCalendarOpen}
        title={t("tables.chooseDate")}
        closeLabel={t("common.close")}
        onClose={() => setIsCalendarOpen(false)}
      >
        <Calendar
          value={value}
          today={today}
          minDate={minDate}
          maxDate={maxDate}
          labels={calendarLabels}
          onChange={selectCalendarDate}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});
