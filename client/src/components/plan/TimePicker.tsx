import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { roundDownToStep, TIME_STEP_MINUTES, toInstant } from "@/domain/plan/minuteRange";
import {
  addDays,
  getIstanbulTime,
  type IsoDate,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from "@/domain/time";
import { useFormatters } from "@/hooks/formatters";
import { Text } from "@/ui/components/Text";
import { joinLabels } from "@/ui/joinLabels";
import { spacing } from "@/ui/tokens";
import { TimeStrip } from "./TimeStrip";

/** The numbers are minutes after 00:00 on `date`. `min` and `max` are inclusive. */
type TimePickerProps = {
  date: IsoDate;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
};

function listSteps(first: number, last: number, step: number): number[] {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}

/** Shows Istanbul's clock, and continues past midnight, which the system's picker does not. */
export function TimePicker({ date, value, min, max, onChange }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const nextWeekday = useFormatters().formatShortWeekday(addDays(date, 1));
  const hourStart = roundDownToStep(value, MINUTES_PER_HOUR);
  const hourValues = listSteps(roundDownToStep(min, MINUTES_PER_HOUR), max, MINUTES_PER_HOUR);
  const minuteValues = listSteps(hourStart, hourStart + MINUTES_PER_HOUR - 1, TIME_STEP_MINUTES);

  const hourOptions = hourValues.map(minute => {
    const label = getIstanbulTime(toInstant(date, minute)).slice(0, 2);
    const caption = minute >= MINUTES_PER_DAY ? nextWeekday : undefined;
    const name = joinLabels(t("plan.time.hourOption", { hour: label }), caption);
    return { value: minute, label, caption, "aria-label": name };
  });
  const minuteOptions = minuteValues.map(minute => {
    const time = getIstanbulTime(toInstant(date, minute));
    const disabled = minute < min || minute > max;
    return { value: minute, label: time.slice(2), disabled, "aria-label": time };
  });

  function selectHour(newHourStart: number): void {
    onChange(Math.min(max, Math.max(min, newHourStart + value - hourStart)));
  }

  return (
    <View style={styles.picker}>
      <Text variant="labelSmall" color="textSecondary">
        {t("plan.time.hour")}
      </Text>
      <TimeStrip
        aria-label={t("plan.time.hour")}
        options={hourOptions}
        value={hourStart}
        onChange={selectHour}
      />
      <Text variant="labelSmall" color="textSecondary" style={styles.secondLabel}>
        {t("plan.time.minute")}
      </Text>
      <TimeStrip
        aria-label={t("plan.time.minute")}
        options={minuteOptions}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  secondLabel: { marginTop: spacing.xs },
});
