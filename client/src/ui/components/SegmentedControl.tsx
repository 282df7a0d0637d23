import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useIsTextLarge } from "../hooks/useIsTextLarge";
import { colors, radii, shadows, sizes, spacing } from "../tokens";
import type { SingleChoiceProps } from "../types";
import { TabList } from "./TabList";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The part of the width that segments share equally. Long labels may take the rest. */
const SHARED_WIDTH_PERCENT = 80;

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const isTextLarge = useIsTextLarge();
  const widthStyle: ViewStyle =
    options.length === 2 ? styles.half : { minWidth: `${SHARED_WIDTH_PERCENT / options.length}%` };

  return (
    <TabList style={[styles.track, isTextLarge && styles.wrapped]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, widthStyle]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" align="center" color={isSelected ? "accent" : "textSecondary"}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  wrapped: { flexWrap: "wrap" },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  // Not a `minWidth` of 50%, in which Yoga would count the track's padding.
  half: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
  },
  selected: { ...shadows.control, backgroundColor: colors.surface },
});
