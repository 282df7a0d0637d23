import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { match } from "ts-pattern";
import type { DrivingEstimate } from "@/domain/driving/estimate";
import { useFormatters } from "@/hooks/formatters";
import { Text } from "@/ui/components/Text";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { joinLabels } from "@/ui/joinLabels";
import { colors, radii, spacing } from "@/ui/tokens";

type EstimateSummaryProps = { estimate: DrivingEstimate; startName: string | undefined };

export function EstimateSummary({ estimate, startName }: EstimateSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();

  const { title, detail } = match(estimate)
    .with({ type: "road" }, ({ meters, minutes }) => ({
      title: t("arrival.estimate.duration", { duration: formatDuration(minutes) }),
      detail: t("arrival.estimate.roadDistance", { distance: formatDistance(meters) }),
    }))
    .with({ type: "straightLine" }, ({ meters }) => ({
      title: t("arrival.estimate.straightLine", { distance: formatDistance(meters) }),
      detail: t("arrival.estimate.noDuration"),
    }))
    .with({ type: "arrived" }, () => ({
      title: t("arrival.estimate.arrived"),
      detail: t("arrival.estimate.welcome"),
    }))
    .exhaustive();
  useAnnouncement(joinLabels(title, detail));

  return (
    <View accessible style={styles.summary}>
      <Text variant="labelSmall" color="accent">
        {startName
          ? t("arrival.estimate.fromAddress", { name: startName })
          : t("arrival.estimate.fromLocation")}
      </Text>
      <Text variant="title">{title}</Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: 2,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.accentSoft,
  },
});
