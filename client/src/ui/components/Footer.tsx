import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../tokens";
import { ButtonRow } from "./ButtonRow";
import { Text } from "./Text";
import { TextPair } from "./TextPair";

type FooterProps = {
  /** Buttons. */
  children: ReactNode;
  /** The current selection or price, beside the button. */
  summary?: { title: string; subtitle?: string };
  /** A caption above the buttons, such as the reason why they are disabled. */
  hint?: string;
  /** A `Notice` above the buttons, such as the error of a failed submission. */
  notice?: ReactNode;
  /** For a tab's root screen, where the tab bar already covers the bottom inset. */
  aboveTabBar?: boolean;
};

/** At full scale, the summary and the hint would take a third of the screen from the form. */
const CAPTION_MAX_FONT_SCALE = 1.4;

/** Render it after the scroll view. It stays above the home bar and the keyboard. */
export function Footer({
  children,
  summary,
  hint,
  notice,
  aboveTabBar = false,
}: FooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = aboveTabBar ? spacing.md : Math.max(insets.bottom + spacing.xs, spacing.md);

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View style={[styles.footer, { paddingBottom }]}>
        {notice}
        {hint ? (
          <Text
            variant="caption"
            color="textSecondary"
            align={summary ? "left" : "center"}
            maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE}
          >
            {hint}
          </Text>
        ) : null}
        <ButtonRow>
          {summary && (
            <View style={styles.summary}>
              <TextPair {...summary} maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE} />
            </View>
          )}
          {children}
        </ButtonRow>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  summary: { flexGrow: 1, flexShrink: 1, justifyContent: "center" },
});
