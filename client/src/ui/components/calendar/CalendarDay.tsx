import { createContext, type ReactElement, useContext } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { DateData } from "react-native-calendars/src/types";
import { joinLabels } from "../../joinLabels";
import {
  applyOpacity,
  CELL_MAX_FONT_SCALE,
  type ColorName,
  colors,
  radii,
  sizes,
} from "../../tokens";
import { DayDot } from "../DayDot";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { type CalendarLabels, formatMonth, getMonth } from "./calendarDates";

type CalendarPeriod = { title: string; startDate: string; endDate: string };

/** Every date is `YYYY-MM-DD`. */
export type CalendarState = {
  value: string | undefined;
  /** Highlights the days from `value` to this date. */
  endDate?: string;
  onChange: (date: string) => void;
  /** Passed in, because the phone's own date may differ from the destination's. */
  today: string;
  minDate?: string;
  maxDate?: string;
  markedDates?: readonly string[];
  /** Tinted runs of days, such as a festival. Both ends are inclusive. */
  periods?: readonly CalendarPeriod[];
  labels: CalendarLabels;
};

/** react-native-calendars passes no custom props to its day component. */
export const CalendarContext = createContext<CalendarState | null>(null);

function isOutOfBounds(date: string, { minDate = date, maxDate = date }: CalendarState): boolean {
  return date < minDate || date > maxDate;
}

function isInRange(date: string, { value, endDate }: CalendarState): boolean {
  return value !== undefined && endDate !== undefined && date >= value && date <= endDate;
}

function getUnselectedColor(date: string, state: CalendarState): ColorName {
  if (isOutOfBounds(date, state)) return "textDisabled";
  return date === state.today || isInRange(date, state) ? "accent" : "text";
}

function getCellStyle(
  date: string,
  state: CalendarState,
  period: CalendarPeriod | undefined,
): StyleProp<ViewStyle> {
  return [
    styles.cell,
    period && styles.inPeriod,
    isInRange(date, state) && styles.inRange,
    (date === state.value || date === period?.startDate) && styles.rangeStart,
    (date === state.endDate || date === period?.endDate) && styles.rangeEnd,
  ];
}

export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const state = useContext(CalendarContext);
  if (!state || !dateData) return null;

  const { dateString: date, day } = dateData;
  const isSelected = date === state.value || date === state.endDate;
  const isDisabled = isOutOfBounds(date, state);
  const isMarked = state.markedDates?.includes(date);
  const period = state.periods?.find(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  );
  const dateLabel = `${day} ${formatMonth(getMonth(date), state.labels)}`;

  return (
    <View style={getCellStyle(date, state, period)}>
      <Touchable
        aria-label={joinLabels(
          dateLabel,
          isMarked ? state.labels.marked : undefined,
          period?.title,
        )}
        aria-selected={isSelected || isInRange(date, state)}
        disabled={isDisabled}
        onPress={() => state.onChange(date)}
        style={[styles.day, date === state.today && styles.today, isSelected && styles.selected]}
      >
        <Text
          variant={isDisabled ? "bodyLarge" : "subheading"}
          color={isSelected ? "textInverse" : getUnselectedColor(date, state)}
          maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        >
          {day}
        </Text>
        {isMarked && <DayDot selected={isSelected} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: "stretch" },
  inPeriod: { backgroundColor: applyOpacity(colors.events, 0.08) },
  inRange: { backgroundColor: colors.accentSoft },
  rangeStart: { borderTopLeftRadius: radii.control, borderBottomLeftRadius: radii.control },
  rangeEnd: { borderTopRightRadius: radii.control, borderBottomRightRadius: radii.control },
  day: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
});
