import { type ReactElement, useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";
import { spacing } from "../tokens";
import { WeekStripCell, type WeekStripDay } from "./WeekStripCell";

type WeekStripProps = {
  days: readonly WeekStripDay[];
  value: string | undefined;
  onChange: (date: string) => void;
};

const VISIBLE_DAY_COUNT = 7;

/** Returns the index of the first day of the seven-day page that holds `dayIndex`. */
function getPageStartIndex(dayIndex: number, dayCount: number): number {
  const startIndex = dayIndex - (dayIndex % VISIBLE_DAY_COUNT);
  return Math.max(0, Math.min(startIndex, dayCount - VISIBLE_DAY_COUNT));
}

/** Scrolling days, seven at a time between the screen's gutters. */
export function WeekStrip({ days, value, onChange }: WeekStripProps): ReactElement {
  const listRef = useRef<FlatList<WeekStripDay>>(null);
  const cellWidth = (useWindowDimensions().width - 2 * spacing.gutter) / VISIBLE_DAY_COUNT;
  const selectedIndex = days.findIndex(day => day.date === value || day.highlighted);
  const pageStartIndex = getPageStartIndex(selectedIndex, days.length);
  const [initialIndex] = useState(pageStartIndex);
  const firstVisibleIndexRef = useRef(initialIndex);

  useEffect(() => {
    const column = selectedIndex - firstVisibleIndexRef.current;
    const isVisible = column >= 0 && column < VISIBLE_DAY_COUNT;
    if (selectedIndex >= 0 && !isVisible) {
      listRef.current?.scrollToIndex({ index: pageStartIndex, animated: false });
    }
  }, [selectedIndex, pageStartIndex]);

  return (
    <FlatList
      ref={listRef}
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      snapToInterval={cellWidth}
      initialScrollIndex={initialIndex}
      initialNumToRender={2 * VISIBLE_DAY_COUNT}
      windowSize={5}
      data={days}
      keyExtractor={day => day.date}
      getItemLayout={(_, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
      onScroll={event => {
        firstVisibleIndexRef.current = Math.round(event.nativeEvent.contentOffset.x / cellWidth);
      }}
      renderItem={({ item }) => (
        <WeekStripCell
          day={item}
          width={cellWidth}
          selected={item.date === value}
          onPress={() => onChange(item.date)}
        />
      )}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
});
