import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeOut, SlideOutDown } from "react-native-reanimated";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { useAndroidBackButton } from "../hooks/useAndroidBackButton";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { applyOpacity, colors, layout, spacing } from "../tokens";
import { ButtonRow } from "./ButtonRow";
import { IconButton } from "./IconButton";
import { SheetBackground } from "./SheetBackground";
import { SheetHandle } from "./SheetHandle";
import { useHideAppFromScreenReaders } from "./SheetProvider";
import { Text } from "./Text";

export type SheetDialogProps = {
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** Set to false whenever `onClose` may leave the sheet open: a swipe can't be refused. */
  swipeToClose?: boolean;
  /** Buttons pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

const TRANSITION_DURATION_MS = 280;
/** Points of movement before a drag moves the sheet, so that scroll views inside activate first. */
export const DRAG_THRESHOLD: [number, number] = [-16, 16];

/** The mounted part of `Sheet`. */
export function SheetDialog({
  title,
  closeLabel,
  onClose,
  swipeToClose = true,
  footer,
  children,
}: SheetDialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height - insets.top - spacing.sm;
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const paddingBottom = Math.max(insets.bottom + spacing.xs, keyboardHeight + spacing.md);
  // With nothing pinned under it, the content scrolls to the edge of the screen.
  const contentInset = footer || keyboardHeight > 0 ? 0 : paddingBottom;
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isContentClipped = Math.floor(contentHeight) > Math.ceil(visibleHeight);

  useAndroidBackButton(onClose);
  useHideAppFromScreenReaders();
  useAnnouncement(title);
  // A toast from the screen behind would cover the top of a tall sheet.
  useEffect(() => Toast.hide(), []);

  return (
    <>
      <Animated.View
        aria-hidden
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable tabIndex={-1} onPress={() => onClose()} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        exiting={SlideOutDown.duration(TRANSITION_DURATION_MS)}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={SheetBackground}
          handleComponent={null}
          activeOffsetY={DRAG_THRESHOLD}
          failOffsetX={DRAG_THRESHOLD}
          enablePanDownToClose={swipeToClose}
          onClose={onClose}
        >
          <BottomSheetView>
            <View
              role="dialog"
              aria-label={title}
              onAccessibilityEscape={onClose}
              // A flattened view would not receive the escape gesture.
              collapsable={false}
              style={{ maxHeight, paddingBottom: paddingBottom - contentInset }}
            >
              <SheetHandle />
              <View style={styles.header}>
                <Text role="heading" variant="heading" style={layout.fill}>
                  {title}
                </Text>
                <IconButton icon={X} aria-label={closeLabel} onPress={onClose} />
              </View>
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}
                onContentSizeChange={(_width, height) => setContentHeight(height)}
                style={styles.scrollView}
                contentContainerStyle={[
                  styles.content,
                  { paddingBottom: spacing.md + contentInset },
                ]}
              >
                {children}
              </ScrollView>
              {footer && (
                <View style={[styles.footer, isContentClipped && styles.dividedFooter]}>
                  <ButtonRow>{footer}</ButtonRow>
                </View>
              )}
            </View>
          </BottomSheetView>
        </BottomSheet>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: applyOpacity(colors.scrim, 0.5) },
  header: { ...layout.row, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
  },
  dividedFooter: { borderTopColor: colors.divider },
});
