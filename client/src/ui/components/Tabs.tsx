import { type ReactElement, useEffect, useRef, useState } from "react";
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { colors, sizes, spacing } from "../tokens";
import type { SingleChoiceProps } from "../types";
import { TabList } from "./TabList";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A full-width row of underlined tabs that scrolls the selected one towards its centre. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({});
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const selectedCenter = value === undefined ? undefined : tabCenters[value];

  useEffect(() => {
    if (selectedCenter === undefined) return;
    const x = Math.max(0, selectedCenter - width / 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, width, isMotionReduced]);

  function recordCenter(tabValue: Value, frame: LayoutRectangle): void {
    setTabCenters(centers => ({ ...centers, [tabValue]: frame.x + frame.width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <TabList style={styles.list}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onLayout={event => recordCenter(option.value, event.nativeEvent.layout)}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.tab, isSelected && styles.selected]}>
                <Text
                  variant="label"
                  color={isSelected ? "accent" : "textSecondary"}
                  style={styles.label}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </TabList>
    </ScrollView>
  );
}

const TAB_PADDING = 11;

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  list: { flexDirection: "row", paddingHorizontal: spacing.gutter - TAB_PADDING },
  target: { minWidth: sizes.touchTarget, paddingHorizontal: TAB_PADDING },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.accent },
  label: { fontSize: 15 },
});
