import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StopOption } from "@/components/plan/StopOption";
import { formatAgeRange, formatEventType } from "@/domain/events/eventLabels";
import { joinFacts } from "@/domain/joinFacts";
import { toTimeRange } from "@/domain/plan/minuteRange";
import { getStopPhoto } from "@/domain/plan/timeline";
import { isStillAvailable, listAlternatives } from "@/domain/suggestions/alternatives";
import type { Planner } from "@/domain/suggestions/planner";
import { getStopName } from "@/domain/suggestions/stopTypes";
import type { SuggestedStop } from "@/domain/suggestions/types";
import { formatPriceLevel, listVenueTags } from "@/domain/venues/venueLabels";
import { usePlanFormatters } from "@/hooks/formatters";
import { Button } from "@/ui/components/Button";
import { Notice } from "@/ui/components/Notice";
import { Sheet } from "@/ui/components/Sheet";
import { Text } from "@/ui/components/Text";

type SwapSheetProps = {
  planner: Planner;
  stops: SuggestedStop[];
  stop: SuggestedStop;
  /** Without a `replacement`, the stop is dropped. */
  onReplace(replacement?: SuggestedStop): void;
  onClose(): void;
};

export function SwapSheet({
  planner,
  stops,
  stop,
  onReplace,
  onClose,
}: SwapSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimes } = usePlanFormatters();
  const alternatives = useMemo(
    () => listAlternatives(planner, stops, stop),
    [planner, stops, stop],
  );
  const isTaken = !isStillAvailable(planner, stop);
  const titleKey = isTaken ? "suggestions.swap.takenTitle" : "suggestions.swap.title";

  function describeAlternative({ event, venue }: SuggestedStop): string {
    if (event)
      return joinFacts(formatEventType(event, venue, t), formatAgeRange(event, t), venue.name);
    const [tag] = listVenueTags(venue, t);
    return joinFacts(tag, formatPriceLevel(venue.priceLevel), venue.locationName);
  }

  return (
    <Sheet
      visible
      title={t(titleKey, { name: getStopName(stop) })}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={<Button variant="secondary" label={t("suggestions.swap.drop")} onPress={onReplace} />}
    >
      {isTaken && <Notice tone="warning" message={t("suggestions.swap.takenMessage")} />}
      <Text color="textSecondary">
        {t(alternatives.length > 0 ? "suggestions.swap.explanation" : "suggestions.swap.none")}
      </Text>
      {alternatives.map(alternative => (
        <StopOption
          key={alternative.id}
          icon={ArrowLeftRight}
          photo={getStopPhoto(alternative)}
          overline={formatTimes(toTimeRange(planner.criteria.date, alternative))}
          title={getStopName(alternative)}
          subtitle={describeAlternative(alternative)}
          onPress={() => onReplace(alternative)}
        />
      ))}
    </Sheet>
  );
}
