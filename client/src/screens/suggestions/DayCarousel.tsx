import { selectionAsync } from "expo-haptics";
import { type ReactElement, useRef } from "react";
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { spacing } from "@/ui/tokens";
import { DayCard } from "./DayCard";
import type { DayOption } from "./useSuggestedDays";

type DayCarouselProps = {
  options: DayOption[];
  selectedIndex: number;
  onSelect(index: number): void;
};

const CARD_GAP = spacing.md;
/** How much narrower a card is, so that the next one shows. */
const PEEK_WIDTH = 56;

/** A tap or a swipe selects a day. */
export function DayCarousel({ options, selectedIndex, onSelect }: DayCarouselProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const cardWidth = options.length > 1 ? contentWidth - PEEK_WIDTH : contentWidth;
  const snapInterval = cardWidth + CARD_GAP;

  function selectDay(index: number): void {
    if (index === selectedIndex || !options[index]) return;
    selectionAsync();
    onSelect(index);
  }

  function handlePress(index: number): void {
    selectDay(index);
    scrollViewRef.current?.scrollTo({ x: index * snapInterval, animated: !isMotionReduced });
  }

  function handleScrollEnd({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    selectDay(Math.round(nativeEvent.contentOffset.x / snapInterval));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      decelerationRate="fast"
      disableIntervalMomentum
      snapToInterval={snapInterval}
      onMomentumScrollEnd={handleScrollEnd}
      contentContainerStyle={styles.content}
    >
      {options.map((day, index) => (
        <DayCard
          key={day.theme}
          day={day}
          width={cardWidth}
          selected={index === selectedIndex}
          onPress={() => handlePress(index)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
