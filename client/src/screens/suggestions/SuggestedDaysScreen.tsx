import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenHeader } from "@/components/ScreenHeader";
import { formatAges } from "@/domain/events/eventLabels";
import { joinFacts } from "@/domain/joinFacts";
import { toTimeRange } from "@/domain/plan/minuteRange";
import { parseVisitChoices, type VisitChoices } from "@/domain/suggestions/visitChoices";
import { useFormatters, usePlanFormatters } from "@/hooks/formatters";
import { childAgesAtom } from "@/state/childAges";
import { stepFreeAtom } from "@/state/stepFree";
import { IconButton } from "@/ui/components/IconButton";
import { Screen } from "@/ui/components/Screen";
import { SuggestionResults } from "./SuggestionResults";

type SuggestedDaysScreenProps = StaticScreenProps<Partial<VisitChoices> | undefined>;

export function SuggestedDaysScreen({ route }: SuggestedDaysScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDate } = useFormatters();
  const { formatTimes } = usePlanFormatters();
  const stepFree = useAtomValue(stepFreeAtom);
  // An event's page, opened from here, can change the saved ages.
  const [childAges] = useState(useAtomValue(childAgesAtom));
  const criteria = useMemo(
    () => ({ ...parseVisitChoices(route.params, new Date()), childAges, stepFree }),
    [route.params, childAges, stepFree],
  );
  const { date, adultCount } = criteria;

  function editChoices(): void {
    navigation.navigate("SuggestDay", { date }, { pop: true });
  }

  return (
    <Screen>
      <ScreenHeader
        title={formatLongDate(date)}
        subtitle={joinFacts(
          formatTimes(toTimeRange(date, criteria)),
          t("common.adultCount", { count: adultCount }),
          childAges.length > 0 ? formatAges(childAges, t) : undefined,
        )}
        actions={
          <IconButton
            icon={SlidersHorizontal}
            variant="surface"
            aria-label={t("suggestions.results.edit")}
            onPress={editChoices}
          />
        }
      />
      <SuggestionResults criteria={criteria} onEditChoices={editChoices} />
    </Screen>
  );
}
