import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { announceMessage } from "../../announcer";
import { CELL_MAX_FONT_SCALE, layout, spacing } from "../../tokens";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { type CalendarLabels, formatMonth, getMonth, shiftMonth } from "./calendarDates";

type CalendarHeaderProps = {
  month: string;
  minDate?: string;
  maxDate?: string;
  labels: CalendarLabels;
  onChange: (month: string) => void;
};

export function CalendarHeader({
  month,
  minDate,
  maxDate,
  labels,
  onChange,
}: CalendarHeaderProps): ReactElement {
  function changeMonth(monthCount: number): void {
    const targetMonth = shiftMonth(month, monthCount);
    onChange(targetMonth);
    announceMessage(formatMonth(targetMonth, labels));
  }

  return (
    <>
      <View style={styles.titleRow}>
        <Text role="heading" variant="subheading" style={layout.fill}>
          {formatMonth(month, labels)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          aria-label={labels.previousMonth}
          disabled={minDate !== undefined && month <= getMonth(minDate)}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          aria-label={labels.nextMonth}
          disabled={maxDate !== undefined && month >= getMonth(maxDate)}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {labels.weekdayNames.map(name => (
          <Text
            key={name}
            variant="captionSmall"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
            style={layout.fill}
          >
            {name}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { ...layout.row, gap: spacing.sm },
  weekdays: { flexDirection: "row", paddingTop: spacing.md, paddingBottom: spacing.xs },
});
