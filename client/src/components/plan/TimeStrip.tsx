import { type ComponentProps, type ReactElement, useRef } from "react";
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { ChoiceTile } from "@/ui/components/ChoiceTile";
import { useFontScale } from "@/ui/hooks/useFontScale";
import { sizes, spacing } from "@/ui/tokens";

type TimeOption = Omit<ComponentProps<typeof ChoiceTile>, "onPress"> & { value: number };

type TimeStripProps = {
  "aria-label": string;
  options: TimeOption[];
  value: number;
  onChange(value: number): void;
};

const TILE_GAP = 6;
/** The half tile shows that the row scrolls. */
const VISIBLE_TILE_COUNT = 6.5;

/** One scrolling row of hours or minutes. It opens with `value` in the middle. */
export function TimeStrip({ options, value, onChange, ...props }: TimeStripProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const fittedWidth = (width - spacing.gutter) / VISIBLE_TILE_COUNT - TILE_GAP;
  const tileWidth = Math.max(sizes.touchTarget, fittedWidth * fontScale);

  function centerValue({ nativeEvent }: LayoutChangeEvent): void {
    const index = options.findIndex(option => option.value === value);
    const tileX = spacing.gutter + index * (tileWidth + TILE_GAP);
    const x = tileX - (nativeEvent.layout.width - tileWidth) / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      role="radiogroup"
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={centerValue}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value: optionValue, ...tileProps }) => (
        <View key={optionValue} style={{ width: tileWidth }}>
          <ChoiceTile
            {...tileProps}
            selected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Scrolls from edge to edge, through its parent's gutters.
  strip: { marginHorizontal: -spacing.gutter },
  content: { gap: TILE_GAP, paddingHorizontal: spacing.gutter },
});
