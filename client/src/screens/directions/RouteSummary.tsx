import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StepFreeSwitch } from "@/components/map/StepFreeSwitch";
import type { Directions } from "@/domain/routing/directions";
import { getWalkingMinutes } from "@/domain/routing/route";
import { useFormatters } from "@/hooks/formatters";
import { stepFreeAtom } from "@/state/stepFree";
import { Text } from "@/ui/components/Text";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { useIsTextLarge } from "@/ui/hooks/useIsTextLarge";
import { layout, spacing } from "@/ui/tokens";

/** The switch keeps its position whether or not there is a route, so it can be flipped back. */
export function RouteSummary({ directions }: { directions: Directions }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const stepFree = useAtomValue(stepFreeAtom);
  const { route, stepFreeDetour } = directions;
  const duration = route ? formatDuration(getWalkingMinutes(route.meters)) : undefined;
  useAnnouncement(duration);

  function describeDetour(): string {
    if (!stepFreeDetour) return t("directions.detour.impossible");
    const { meters, minutes } = stepFreeDetour;
    if (meters === 0) {
      const isStepFree = route?.segments.every(({ edge }) => edge.stepFree);
      return t(isStepFree ? "directions.detour.notNeeded" : "directions.detour.none");
    }
    const amount = minutes > 0 ? formatDuration(minutes) : formatDistance(meters);
    return t(stepFree ? "directions.detour.taken" : "directions.detour.offered", { amount });
  }

  return (
    <View style={!isTextLarge && layout.row}>
      <View accessible style={!isTextLarge && layout.fill}>
        {route ? (
          <>
            <View style={styles.figures}>
              <Text variant="title">{duration}</Text>
              <Text color="textSecondary">{formatDistance(route.meters)}</Text>
            </View>
            <Text variant="caption" color="textSecondary">
              {describeDetour()}
            </Text>
          </>
        ) : (
          <Text variant="titleSmall">{t("directions.noRoute.title")}</Text>
        )}
      </View>
      <StepFreeSwitch style={styles.switch} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  switch: { gap: spacing.sm },
});
