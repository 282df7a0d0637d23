import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, HEADER_MAX_FONT_SCALE, layout, spacing } from "../tokens";
import type { BackHeaderProps } from "./BackHeader";
import { FocusedStatusBar } from "./FocusedStatusBar";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export type HeroHeaderProps = Omit<BackHeaderProps, "subtitle" | "children">;

const FADE_DURATION_MS = 180;

/** Buttons that float on a picture, and gain a white bar and the title while `isOpaque`. */
export function HeroHeader({
  title,
  backLabel,
  onBack,
  actions,
  isOpaque,
  hasPhoto,
}: HeroHeaderProps & { isOpaque: boolean; hasPhoto: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View
      style={[styles.header, !isOpaque && styles.floating, { paddingTop: insets.top + spacing.sm }]}
    >
      <FocusedStatusBar style={hasPhoto && !isOpaque ? "light" : "dark"} />
      <View style={[StyleSheet.absoluteFill, styles.inert]}>
        <Animated.View style={[styles.bar, fadeStyle]} />
      </View>
      <IconButton icon={ChevronLeft} variant="surface" aria-label={backLabel} onPress={onBack} />
      <View aria-hidden style={[layout.fill, styles.inert]}>
        <Animated.View style={fadeStyle}>
          {isOpaque && (
            <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
              {title}
            </Text>
          )}
        </Animated.View>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...layout.row,
    position: "absolute",
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  floating: { pointerEvents: "box-none" },
  inert: { pointerEvents: "none" },
  bar: {
    flex: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
