import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { StayDates } from "@/domain/stay/stayRules";
import { addDays, countNights, getIstanbulDate, type IsoDate } from "@/domain/time";
import { useDestinationQuery } from "@/hooks/catalogue";
import { useFormatters } from "@/hooks/formatters";
import { useCalendarLabels } from "@/hooks/useCalendarLabels";
import { useNow } from "@/hooks/useNow";
import { useStayDatesError } from "@/hooks/useStayDatesError";
import { Button } from "@/ui/components/Button";
import type { DateRange } from "@/ui/components/calendar/calendarDates";
import { Field } from "@/ui/components/Field";
import { RangeCalendar } from "@/ui/components/RangeCalendar";
import { Sheet } from "@/ui/components/Sheet";
import { Text } from "@/ui/components/Text";
import { colors, radii, spacing } from "@/ui/tokens";

type StayDatesSheetProps = {
  value: StayDates | undefined;
  onChange(dates: StayDates): void;
  onClose(): void;
};

/** Mount it to open it. The selection is a draft until the visitor applies it. */
export function StayDatesSheet({ value, onChange, onClose }: StayDatesSheetProps): ReactElement {
  const { t } = useTranslation();
  const labels = useCalendarLabels();
  const today = getIstanbulDate(useNow());
  const limits = useDestinationQuery().data?.limits;
  const [range, setRange] = useState<DateRange>({
    startDate: value?.checkIn,
    endDate: value?.checkOut,
  });
  const { startDate: checkIn, endDate: checkOut } = range;
  const dates = checkIn && checkOut ? { checkIn, checkOut } : undefined;
  const error = useStayDatesError(dates);
  const nightCount = dates && !error ? countNights(dates.checkIn, dates.checkOut) : 0;
  // A check-out on the check-in date is an error, which the next tap on a later date corrects.
  const isChoosingCheckOut = checkIn !== undefined && (checkOut ?? checkIn) === checkIn;

  function getMaxDate(): IsoDate | undefined {
    if (!limits) return undefined;
    const lastCheckIn = addDays(today, limits.maxCheckInDaysAhead);
    return checkIn ? addDays(lastCheckIn, limits.maxStayNights) : lastCheckIn;
  }

  function applyDates(): void {
    if (dates) onChange(dates);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t("stay.dates.title")}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={
        <Button
          label={t("stay.dates.apply", { count: nightCount })}
          disabled={nightCount === 0}
          onPress={applyDates}
        />
      }
    >
      <Field error={error}>
        <View style={styles.boxes}>
          <DateBox label={t("bookings.ticket.checkIn")} date={checkIn} isActive={!checkIn} />
          <DateBox
            label={t("bookings.ticket.checkOut")}
            date={checkOut}
            isActive={isChoosingCheckOut}
          />
        </View>
      </Field>
      <RangeCalendar
        value={isChoosingCheckOut ? { startDate: checkIn } : range}
        onChange={setRange}
        today={today}
        minDate={today}
        maxDate={getMaxDate()}
        labels={labels}
      />
    </Sheet>
  );
}

type DateBoxProps = {
  label: string;
  date: IsoDate | undefined;
  /** The next tap on the calendar sets this date. */
  isActive: boolean;
};

function DateBox({ label, date, isActive }: DateBoxProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return (
    <View accessible style={[styles.box, isActive && styles.activeBox]}>
      <Text variant="captionSmall" color={isActive ? "accent" : "textSecondary"}>
        {label}
      </Text>
      <Text variant={date ? "label" : "body"} color={date ? "text" : "textSecondary"}>
        {date ? formatDate(date) : t("stay.dates.notChosen")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  activeBox: { borderColor: colors.accent, backgroundColor: colors.surface },
});
