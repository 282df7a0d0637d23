import type { BookingLimits } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import Accessibility from "lucide-react-native/icons/accessibility";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { DateStripPicker } from "@/components/DateStripPicker";
import { StepFreeSwitch } from "@/components/map/StepFreeSwitch";
import { TimeRangePicker } from "@/components/plan/TimeRangePicker";
import type { ChildAge } from "@/domain/events/ageRange";
import { toMinute } from "@/domain/plan/minuteRange";
import { parseVisitChoices, type VisitChoices } from "@/domain/suggestions/visitChoices";
import { getTableDateRange } from "@/domain/tables/tableDates";
import { getIstanbulDate, type IsoDate } from "@/domain/time";
import { useNow } from "@/hooks/useNow";
import { childAgesAtom } from "@/state/childAges";
import { Button } from "@/ui/components/Button";
import { Divider } from "@/ui/components/Divider";
import { Footer } from "@/ui/components/Footer";
import { layout } from "@/ui/tokens";
import { FormIntro } from "./FormIntro";
import { PartyFields } from "./PartyFields";

type SuggestDayFormProps = { limits: BookingLimits; initialDate: IsoDate | undefined };

export function SuggestDayForm({ limits, initialDate }: SuggestDayFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { maxDate } = getTableDateRange(now, limits);
  const [savedAges, saveAges] = useAtom(childAgesAtom);
  const [ages, setAges] = useState<ChildAge[]>(savedAges);
  const [choices, setChoices] = useState(() => parseVisitChoices({ date: initialDate }, now));

  function updateChoices(changes: Partial<VisitChoices>): void {
    setChoices({ ...choices, ...changes });
  }

  function findProblem(): string | undefined {
    if (choices.date > maxDate) {
      return t("suggestions.form.tooFarAhead", { days: limits.tableSlotDaysAhead });
    }
    if (choices.endMinute <= toMinute(choices.date, now)) return t("suggestions.form.timePassed");
    return ages.includes(null) ? t("suggestions.form.agesMissing") : undefined;
  }

  function showDays(): void {
    saveAges(ages.filter(age => age !== null));
    navigation.navigate("SuggestedDays", choices);
  }

  const problem = findProblem();

  return (
    <>
      <ScrollView contentContainerStyle={layout.content}>
        <FormIntro />
        <DateStripPicker
          minDate={getIstanbulDate(now)}
          maxDate={maxDate}
          value={choices.date}
          onChange={date => updateChoices({ date })}
        />
        <TimeRangePicker
          date={choices.date}
          labels={{
            startMinute: t("suggestions.form.arrival"),
            endMinute: t("suggestions.form.departure"),
          }}
          value={choices}
          onChange={updateChoices}
        />
        <PartyFields
          adultCount={choices.adultCount}
          ages={ages}
          maxGuests={limits.maxTablePartySize}
          onAdultCountChange={adultCount => updateChoices({ adultCount })}
          onAgesChange={setAges}
        />
        <Divider />
        <StepFreeSwitch icon={Accessibility} subtitle={t("suggestions.form.stepFreeHint")} />
      </ScrollView>
      <Footer hint={problem}>
        <Button
          icon={Sparkles}
          label={t("suggestions.form.submit")}
          disabled={problem !== undefined}
          onPress={showDays}
        />
      </Footer>
    </>
  );
}
