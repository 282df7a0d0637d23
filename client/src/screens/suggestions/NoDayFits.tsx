import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { match } from "ts-pattern";
import { toTimeRange } from "@/domain/plan/minuteRange";
import { findRelaxation } from "@/domain/suggestions/relaxation";
import type { SuggestionInput } from "@/domain/suggestions/types";
import { usePlanFormatters } from "@/hooks/formatters";
import { useFindWalk } from "@/hooks/map";
import { useOpenPlan } from "@/hooks/navigation";
import { stepFreeAtom } from "@/state/stepFree";
import type { Action } from "@/ui/components/Button";
import { EmptyState } from "@/ui/components/EmptyState";
import { illustrations, layout } from "@/ui/tokens";

type NoDayFitsProps = { input: SuggestionInput; onEditChoices(): void };

/** Names the choice to relax, with a button that relaxes it where one tap can. */
export function NoDayFits({ input, onEditChoices }: NoDayFitsProps): ReactElement {
  const { date, adultCount } = input.criteria;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimes } = usePlanFormatters();
  const openPlan = useOpenPlan();
  const setStepFree = useSetAtom(stepFreeAtom);
  const findWalkWithSteps = useFindWalk({ stepFree: false });
  const relaxation = useMemo(
    () => findRelaxation(input, findWalkWithSteps),
    [input, findWalkWithSteps],
  );
  const times = "range" in relaxation ? formatTimes(toTimeRange(date, relaxation.range)) : "";

  const editAction: Action = { label: t("suggestions.results.edit"), onPress: onEditChoices };
  const relaxAction = match(relaxation)
    .with({ choice: "times" }, ({ range }) => ({
      label: t("suggestions.none.timesAction", { times }),
      onPress: () => navigation.navigate("SuggestedDays", { date, adultCount, ...range }),
    }))
    .with({ choice: "existingItems" }, () => ({
      label: t("suggestions.none.existingItemsAction"),
      onPress: () => openPlan(date),
    }))
    .with({ choice: "stepFree" }, () => ({
      label: t("suggestions.none.stepFreeAction"),
      onPress: () => setStepFree(false),
    }))
    .otherwise(() => undefined);

  return (
    <ScrollView contentContainerStyle={layout.content}>
      <EmptyState
        picture={illustrations.emptySearch}
        title={t("suggestions.none.title")}
        message={t(`suggestions.none.${relaxation.choice}`, { times })}
        action={relaxAction ?? editAction}
        secondaryAction={relaxAction && editAction}
      />
    </ScrollView>
  );
}
