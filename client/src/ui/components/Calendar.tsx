import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
// The package's root module would also bundle its agenda, its timeline and moment.
import MonthGrid from "react-native-calendars/src/calendar";
import { colors, sizes } from "../tokens";
import { CalendarContext, CalendarDay, type CalendarState } from "./calendar/CalendarDay";
import { CalendarHeader } from "./calendar/CalendarHeader";
import { getMonth } from "./calendar/calendarDates";

export type CalendarProps = CalendarState & {
  /** Receives the displayed month as `YYYY-MM`. */
  onMonthChange?: (month: string) => void;
};

const MONDAY = 1;
const MAX_WEEK_COUNT = 6;
const WEEK_MARGIN = 1;
const GRID_THEME = { calendarBackground: colors.transparent, weekVerticalMargin: WEEK_MARGIN };

function EmptyHeader(): null {
  return null;
}

export function Calendar({ onMonthChange, ...state }: CalendarProps): ReactElement {
  const [month, setMonth] = useState(getMonth(state.value ?? state.today));

  function showMonth(targetMonth: string): void {
    setMonth(targetMonth);
    onMonthChange?.(targetMonth);
  }

  return (
    <View>
      <CalendarHeader
        month={month}
        minDate={state.minDate}
        maxDate={state.maxDate}
        labels={state.labels}
        onChange={showMonth}
      />
      <CalendarContext value={state}>
        {/* Remounted by key: on an update the library announces the month in its global locale. */}
        <MonthGrid
          key={month}
          current={`${month}-01`}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={CalendarDay}
          theme={GRID_THEME}
          style={styles.grid}
        />
      </CalendarContext>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    // A constant height keeps the month buttons still in a sheet that fits its content.
    minHeight: MAX_WEEK_COUNT * (sizes.touchTarget + 2 * WEEK_MARGIN),
    paddingLeft: 0,
    paddingRight: 0,
  },
});
