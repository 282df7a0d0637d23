import type { LucideIcon } from "lucide-react-native";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinFacts } from "@/domain/joinFacts";
import type { RouteEndpoint } from "@/domain/routing/endpoint";
import type { RouteSegment } from "@/domain/routing/route";
import type { RouteStep } from "@/domain/routing/steps";
import { getSide } from "@/domain/routing/turns";
import { useFormatters } from "@/hooks/formatters";
import { IconTile } from "@/ui/components/IconTile";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { colors, layout, radii, spacing } from "@/ui/tokens";
import { getStepIcon } from "./stepIcons";
import { describeStep } from "./stepText";
import type { DirectionsResult } from "./useDirections";

export type StepListProps = {
  directions: DirectionsResult;
  selectedStepIndex: number | null;
  onStepPress: (stepIndex: number) => void;
};

interface StepContent {
  icon: LucideIcon;
  title: string;
  caption?: string;
  hint?: string;
}

export function StepList({
  directions,
  selectedStepIndex,
  onStepPress,
}: StepListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { from, to, route, steps } = directions;

  function describeSide(
    endpoint: RouteEndpoint | null,
    segment: RouteSegment | undefined,
  ): string | undefined {
    if (!endpoint?.poi || !segment) return undefined;
    const side = getSide(segment, endpoint.poi);
    return side ? t(`directions.sides.${side}`, { name: endpoint.poi.name }) : undefined;
  }

  function getStepContent(step: RouteStep, index: number): StepContent {
    const { kind, name, meters, start, instruction } = step;
    const isFirst = index === 0;
    // Few visitors know where north is, but they can see which side the starting venue is on.
    const startHint = isFirst ? describeSide(from, route?.segments[0]) : undefined;
    return {
      icon: getStepIcon(step),
      title: describeStep(step, t),
      caption: joinFacts(
        kind === "walk" ? null : name,
        kind === "lift" ? null : formatDistance(meters),
        isFirst && start.level !== 0 ? t("map.level", { level: start.level }) : null,
      ),
      hint: [startHint, instruction].filter(Boolean).join(". "),
    };
  }

  const arrival: StepContent = {
    icon: MapPin,
    title: to?.poi
      ? t("directions.steps.arriveAt", { name: to.poi.name })
      : t("directions.steps.arrive"),
    hint: describeSide(to, route?.segments.at(-1)),
  };
  const rows = [...steps.map(getStepContent), arrival].map((content, index) => ({
    ...content,
    index,
  }));

  return (
    <View style={styles.list}>
      {rows.map(({ index, icon, title, caption, hint }) => (
        <Touchable
          key={index}
          aria-label={joinLabels(
            t("directions.stepNumber", { number: index + 1, total: rows.length }),
            title,
            caption,
            hint,
          )}
          accessibilityState={{ selected: index === selectedStepIndex }}
          onPress={() => onStepPress(index)}
          style={[styles.row, index === selectedStepIndex && styles.selectedRow]}
        >
          <IconTile icon={icon} />
          <View style={layout.fill}>
            {caption ? (
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            ) : null}
            <Text variant="label">{title}</Text>
            {hint ? (
              <Text variant="caption" color="textSecondary">
                {hint}
              </Text>
            ) : null}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.sm, marginTop: -6 },
  row: {
    ...layout.row,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  selectedRow: { backgroundColor: colors.accentSoft },
});
