import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { isStopActive, type TimelineStop } from "@/domain/plan/timeline";
import { usePlanFormatters } from "@/hooks/formatters";
import { Text } from "@/ui/components/Text";
import { useFontScale } from "@/ui/hooks/useFontScale";
import { colors, layout, radii, spacing } from "@/ui/tokens";
import { WalkLink } from "./WalkLink";

type TimelineRowProps = {
  stop: TimelineStop;
  isLast: boolean;
  /** Colours the dot and the time. */
  highlight?: "accent" | "danger";
  /** Beside the time. */
  badges?: ReactNode;
  /** The stop's card. */
  children: ReactNode;
};

const DOT_SIZE = 10;
const TIME_ROW_HEIGHT = 26;

export function TimelineRow({
  stop,
  isLast,
  highlight,
  badges,
  children,
}: TimelineRowProps): ReactElement {
  const { formatTimes } = usePlanFormatters();
  const dotStyle = {
    marginVertical: (TIME_ROW_HEIGHT * useFontScale() - DOT_SIZE) / 2,
    backgroundColor: colors[highlight ?? "textDisabled"],
  };

  return (
    <View style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.dot, dotStyle]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={layout.fill}>
        <View style={styles.timeRow}>
          <Text
            variant="label"
            color={highlight ?? "textSecondary"}
            style={!isStopActive(stop) && styles.inactiveTime}
          >
            {formatTimes(stop.item)}
          </Text>
          {badges}
        </View>
        {children}
        <WalkLink leg={stop.leg} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  track: { width: spacing.lg, alignItems: "center" },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  line: { flex: 1, width: 2, borderRadius: radii.pill, backgroundColor: colors.border },
  timeRow: { ...layout.wrap, minHeight: TIME_ROW_HEIGHT, marginBottom: spacing.xs },
  inactiveTime: { textDecorationLine: "line-through" },
});
