import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getIstanbulDate, type IsoDate } from "@/domain/time";
import { useCalendarLabels } from "@/hooks/useCalendarLabels";
import { useFormatters } from "@/hooks/useFormatters";
import { useNow } from "@/hooks/useNow";
import { useWeekStripDays } from "@/hooks/useWeekStripDays";
import { Calendar } from "@/ui/components/Calendar";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { Sheet } from "@/ui/components/Sheet";
import { WeekStrip } from "@/ui/components/WeekStrip";
import { joinLabels } from "@/ui/joinLabels";
import { spacing } from "@/ui/tokens";

type DateStripPickerProps = {
  value: IsoDate;
  onChange(date: IsoDate): void;
  minDate: IsoDate;
  maxDate: IsoDate;
  markedDates?: IsoDate[];
  /** What a mark means, for screen readers. */
  markedLabel?: string;
};

/** A week strip under the month's name, with a calendar for dates further away. */
export function DateStripPicker({
  value,
  onChange,
  minDate,
  maxDate,
  markedDates,
  markedLabel,
}: DateStripPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const calendarLabels = useCalendarLabels();
  const today = getIstanbulDate(useNow());
  const days = useWeekStripDays(minDate, maxDate).map(day =>
    markedDates?.includes(day.date)
      ? {
          ...day,
          marked: true,
          accessibilityLabel: joinLabels(day.accessibilityLabel, markedLabel),
        }
      : day,
  );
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
        action={{
          label: t("bookings.datePicker.calendar"),
          onPress: () => setIsCalendarOpen(true),
        }}
      />
      <WeekStrip days={days} value={value} onChange={onChange} />
      <Sheet
        visible={isCalendarOpen}
        title={t("bookings.datePicker.title")}
        closeLabel={t("common.close")}
        onClose={() => setIsCalendarOpen(false)}
      >
        <Calendar
          value={value}
          today={today}
          minDate={minDate}
          maxDate={maxDate}
          markedDates={markedDates}
          labels={{ ...calendarLabels, marked: markedLabel }}
          onChange={selectCalendarDate}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});
