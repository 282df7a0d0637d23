import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getStopStatus, type StopStatus } from "@/components/plan/getStopStatus";
import { StopCard } from "@/components/plan/StopCard";
import { useOpenStop } from "@/components/plan/useOpenStop";
import type { SuggestedTimelineStop } from "@/domain/suggestions/suggestedPlan";
import type { SuggestedStop } from "@/domain/suggestions/types";
import { Button } from "@/ui/components/Button";
import { IconButton } from "@/ui/components/IconButton";
import { Text } from "@/ui/components/Text";
import { useIsTextLarge } from "@/ui/hooks/useIsTextLarge";
import { colors, layout, spacing } from "@/ui/tokens";

type SuggestedStopCardProps = {
  stop: SuggestedTimelineStop;
  isTaken: boolean;
  onSwap(stop: SuggestedStop): void;
  onDrop(stop: SuggestedStop): void;
};

export function SuggestedStopCard({
  stop,
  isTaken,
  onSwap,
  onDrop,
}: SuggestedStopCardProps): ReactElement {
  const { suggestion, item } = stop;
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const openStop = useOpenStop();

  if (!suggestion) {
    const inPlanStatus: StopStatus = { label: t("suggestions.stop.inPlan"), tone: "neutral" };
    const status = getStopStatus(stop, t) ?? inPlanStatus;
    return <StopCard stop={stop} status={status} onPress={() => openStop(stop)} />;
  }

  const terms = t(suggestion.request ? "suggestions.stop.payAtVenue" : "suggestions.stop.walkIn");

  return (
    <StopCard
      stop={stop}
      status={isTaken ? { label: t("suggestions.stop.taken"), tone: "danger" } : undefined}
      onPress={() => openStop(stop)}
    >
      <View style={styles.footer}>
        <Text
          variant="captionSmall"
          color="textSecondary"
          style={[styles.terms, isTextLarge ? styles.ownLine : layout.fill]}
        >
          {suggestion.event?.priceNote || terms}
        </Text>
        <Button
          variant="link"
          icon={ArrowLeftRight}
          label={t("suggestions.stop.swap")}
          aria-label={t("suggestions.stop.swapLabel", { name: item.title })}
          onPress={() => onSwap(suggestion)}
        />
        <IconButton
          icon={X}
          variant="transparent"
          color="textSecondary"
          aria-label={t("suggestions.stop.dropLabel", { name: item.title })}
          onPress={() => onDrop(suggestion)}
        />
      </View>
    </StopCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    ...layout.wrap,
    justifyContent: "flex-end",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  terms: { paddingVertical: spacing.sm },
  ownLine: { width: "100%" },
});
