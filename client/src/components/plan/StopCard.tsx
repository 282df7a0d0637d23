import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { TimelineStop } from "@/domain/plan/timeline";
import { usePlanFormatters } from "@/hooks/formatters";
import { Badge } from "@/ui/components/Badge";
import { Card } from "@/ui/components/Card";
import { Icon } from "@/ui/components/Icon";
import { Touchable, type TouchableProps } from "@/ui/components/Touchable";
import { useIsTextLarge } from "@/ui/hooks/useIsTextLarge";
import { joinLabels } from "@/ui/joinLabels";
import { spacing } from "@/ui/tokens";
import type { StopStatus } from "./getStopStatus";
import { StopSummary } from "./StopSummary";
import { useDescribeStop } from "./useDescribeStop";

type StopCardProps = Omit<TouchableProps, "aria-label" | "children" | "style"> & {
  stop: TimelineStop;
  status?: StopStatus;
  /** Shown if there is no `status`. */
  icon?: LucideIcon;
  /** Below the pressable part, so it may hold controls. */
  children?: ReactNode;
};

export function StopCard({ stop, status, icon, children, ...props }: StopCardProps): ReactElement {
  const { formatTimes } = usePlanFormatters();
  const isTextLarge = useIsTextLarge();
  const summary = useDescribeStop()(stop);
  const label = joinLabels(summary.title, formatTimes(stop.item), summary.subtitle, status?.label);

  function renderTrailing(): ReactNode {
    if (status) return !isTextLarge && <Badge {...status} />;
    return icon && <Icon icon={icon} color="textSecondary" />;
  }

  return (
    <Card padded={false}>
      <Touchable {...props} aria-label={label} style={styles.summary}>
        <StopSummary {...summary} trailing={renderTrailing()} />
        {status && isTextLarge && <Badge {...status} />}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.md },
});
