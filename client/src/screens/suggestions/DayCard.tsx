import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getStopPhoto } from "@/domain/plan/timeline";
import { listHighlights } from "@/domain/suggestions/themes";
import type { SuggestedStop } from "@/domain/suggestions/types";
import { usePlanFormatters } from "@/hooks/formatters";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Icon } from "@/ui/components/Icon";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { colors, layout, radii, shadows, sizes, spacing } from "@/ui/tokens";
import type { DayOption } from "./useSuggestedDays";

type DayCardProps = { day: DayOption; width: number; selected: boolean; onPress(): void };

const COLLAGE_PICTURE_COUNT = 3;
const COLLAGE_GAP = 3;
const CHECK_SIZE = 24;

export function DayCard({ day, width, selected, onPress }: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const resolvePhoto = useResolvePhoto();
  const title = t(`suggestions.themes.${day.theme}`);
  const summary = usePlanFormatters().formatSummary(day.timeline);
  const [mainStop, ...sideStops] = listHighlights(day).slice(0, COLLAGE_PICTURE_COUNT);

  function renderPicture(stop: SuggestedStop): ReactElement {
    return <Picture key={stop.id} {...resolvePhoto(getStopPhoto(stop))} style={layout.fill} />;
  }

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={joinLabels(title, summary)}
      onPress={() => onPress()}
      style={[styles.card, selected && styles.selectedCard, { width }]}
    >
      <View style={styles.collage}>
        <View style={styles.mainColumn}>{mainStop && renderPicture(mainStop)}</View>
        {sideStops.length > 0 && (
          <View style={styles.sideColumn}>{sideStops.map(renderPicture)}</View>
        )}
      </View>
      <View style={styles.caption}>
        <View style={layout.fill}>
          <Text variant="titleSmall">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        </View>
        <View style={[styles.check, selected && styles.selectedCheck]}>
          {selected && <Icon icon={Check} size={sizes.iconSmall} color="textInverse" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    padding: COLLAGE_GAP,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  collage: {
    aspectRatio: 2,
    flexDirection: "row",
    gap: COLLAGE_GAP,
    overflow: "hidden",
    borderRadius: radii.control,
  },
  mainColumn: { flex: 2 },
  sideColumn: { flex: 1, gap: COLLAGE_GAP },
  caption: { ...layout.row, padding: spacing.sm },
  check: {
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
  selectedCheck: { borderColor: colors.accent, backgroundColor: colors.accent },
});
