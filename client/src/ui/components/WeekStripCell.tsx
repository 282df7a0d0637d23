import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CELL_MAX_FONT_SCALE, colors, radii, spacing } from "../tokens";
import { DayDot } from "./DayDot";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type WeekStripDay = {
  /** `YYYY-MM-DD`. */
  date: string;
  /** Such as "Sat". */
  weekdayLabel: string;
  /** Such as "12". */
  dayLabel: string;
  /** Such as "Saturday 12 June". Say here what the dot means, if there is one. */
  accessibilityLabel: string;
  marked?: boolean;
  /** Part of a date range that was chosen elsewhere. */
  highlighted?: boolean;
};

type WeekStripCellProps = {
  day: WeekStripDay;
  width: number;
  selected: boolean;
  onPress: () => void;
};

const BORDER_WIDTH = 1;

export function WeekStripCell({ day, width, selected, onPress }: WeekStripCellProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={day.accessibilityLabel}
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.cell,
        { width },
        day.highlighted && styles.highlighted,
        selected && styles.selected,
      ]}
    >
      <Text
        variant="captionSmall"
        color={selected ? "textInverse" : "textSecondary"}
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
      >
        {day.weekdayLabel}
      </Text>
      <Text
        variant="heading"
        color={selected ? "textInverse" : "text"}
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
      >
        {day.dayLabel}
      </Text>
      {day.marked && <DayDot selected={selected} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: "center",
    paddingTop: spacing.md - BORDER_WIDTH,
    paddingBottom: spacing.lg - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: "transparent",
    borderRadius: radii.control,
  },
  highlighted: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
});
