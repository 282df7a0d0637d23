import type { PlanItem } from "@meltem/api-client";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { OverlapNotice } from "@/components/plan/OverlapNotice";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { listOverlaps } from "@/domain/plan/items";
import { isStopActive, type TimelineStop } from "@/domain/plan/timeline";
import { useFormatters, usePlanFormatters } from "@/hooks/formatters";
import { usePlanQuery } from "@/hooks/plan";
import type { PlanDraft } from "@/hooks/usePlanDraft";
import { Badge } from "@/ui/components/Badge";
import { Icon } from "@/ui/components/Icon";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { layout, sizes, spacing } from "@/ui/tokens";
import { UnplannedBookings } from "./UnplannedBookings";

type DayHeaderProps = {
  draft: PlanDraft;
  stops: TimelineStop[];
  onAdd(item: PlanItem): void;
  onChooseDate(): void;
};

export function DayHeader({ draft, stops, onAdd, onChooseDate }: DayHeaderProps): ReactElement {
  const { savedDay, items, isDirty } = draft;
  const { t } = useTranslation();
  const { formatSummary } = usePlanFormatters();
  const planQuery = usePlanQuery();
  const dateLabel = useFormatters().formatLongDate(savedDay.date);

  return (
    <View style={styles.header}>
      {!isDirty && <StaleDataBanner query={planQuery} offlineMessage={t("plan.offline")} />}
      <View style={styles.titleRow}>
        <Touchable
          aria-label={joinLabels(dateLabel, t("plan.chooseDate"))}
          onPress={() => onChooseDate()}
          style={styles.date}
        >
          <Text variant="heading" style={styles.dateLabel}>
            {dateLabel}
          </Text>
          <Icon icon={ChevronDown} size={sizes.iconSmall} color="textSecondary" />
        </Touchable>
        {stops.some(isStopActive) && (
          <Badge
            tone="info"
            variant="surface"
            label={formatSummary(stops)}
            style={styles.summary}
          />
        )}
      </View>
      {/* The server saves no overlap, so one in a saved day comes from a changed booking. */}
      {!isDirty && (
        <OverlapNotice overlaps={listOverlaps(items)} title={t("plan.overlap.bookingMoved")} />
      )}
      <UnplannedBookings date={savedDay.date} items={items} onAdd={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  titleRow: { ...layout.wrap, rowGap: 0, justifyContent: "space-between" },
  date: { ...layout.row, gap: spacing.xs, minHeight: sizes.touchTarget, flexShrink: 1 },
  summary: { marginVertical: spacing.xs },
  dateLabel: { flexShrink: 1 },
});
