import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { colors, radii, shadows } from "../tokens";
import { ListRow, type ListRowContent } from "./ListRow";

type SwitchRowProps = ListRowContent & {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
};

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TOGGLE_DURATION_MS = 160;

/** The whole row is the switch: one touch target, and one element for screen readers. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TOGGLE_DURATION_MS }) },
    ],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.textDisabled },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    ...shadows.control,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginRight: THUMB_TRAVEL,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
