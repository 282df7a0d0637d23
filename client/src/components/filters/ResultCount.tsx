import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { useScreenAnnouncement } from "@/ui/hooks/useScreenAnnouncement";
import { layout, sizes, spacing } from "@/ui/tokens";

/** An i18next context that names what is counted. Without one, the noun is "results". */
export type ResultKind = "event";

type ResultCountProps = {
  count: number;
  resultKind?: ResultKind;
  /** Pass it while a filter is set. */
  onReset?: () => void;
};

/** The header of a filtered list. It gives way to `NoMatches` when `count` is 0. */
export function ResultCount({ count, resultKind, onReset }: ResultCountProps): ReactElement | null {
  const { t } = useTranslation();
  const label = t("explore.filters.resultCount", { count, context: resultKind });
  useScreenAnnouncement(count > 0 ? label : undefined);
  if (count === 0) return null;

  return (
    <View style={styles.row}>
      <Text variant="labelSmall" color="textSecondary" style={styles.count}>
        {label}
      </Text>
      {onReset && (
        <Touchable
          aria-label={t("explore.filters.reset")}
          onPress={() => onReset()}
          style={styles.reset}
        >
          <Text variant="labelSmall" color="accent">
            {t("explore.filters.reset")}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The text is at the top of the touch target, because the chips above have their own padding.
  row: {
    ...layout.row,
    alignItems: "flex-start",
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
  },
  // Fills the row at the default text size, and keeps larger text clear of the first card.
  count: { flex: 1, paddingBottom: spacing.xl },
  reset: { minHeight: sizes.touchTarget },
});
