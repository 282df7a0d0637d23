import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CalendarSheet } from "@/components/CalendarSheet";
import { DateStrip } from "@/components/DateStrip";
import { QueryState } from "@/components/QueryState";
import { buildTimeline } from "@/domain/plan/timeline";
import type { IsoDate } from "@/domain/time";
import { useOpenPlan } from "@/hooks/navigation";
import { usePlanQuery } from "@/hooks/plan";
import { usePlanDraft } from "@/hooks/usePlanDraft";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import { useTimelineSources } from "@/hooks/useTimelineSources";
import { Screen } from "@/ui/components/Screen";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { TitleHeader } from "@/ui/components/TitleHeader";
import { layout } from "@/ui/tokens";
import { DayActions } from "./DayActions";
import { DayContent } from "./DayContent";
import { DiscardSheet } from "./DiscardSheet";
import { LeaveGuard } from "./LeaveGuard";
import { SaveFooter } from "./SaveFooter";
import { usePlanDate } from "./usePlanDate";

export function PlanEditor({ requestedDate }: { requestedDate?: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPlan = useOpenPlan();
  const planQuery = usePlanQuery();
  useRefetchOnFocus(planQuery);
  const sources = useTimelineSources();
  const dateProps = usePlanDate(requestedDate);
  const date = dateProps.value;
  const draft = usePlanDraft(date);
  const { items, isDirty } = draft;
  const stops = useMemo(() => buildTimeline(date, items, sources), [date, items, sources]);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [discardRequest, setDiscardRequest] = useState<{ onDiscarded?(): void } | null>(null);

  const confirmDiscard = useCallback((onDiscarded?: () => void) => {
    setDiscardRequest({ onDiscarded });
  }, []);

  function discardEdits(): void {
    draft.discardEdits();
    setDiscardRequest(null);
    discardRequest?.onDiscarded?.();
  }

  function leaveDay(navigate: () => void): void {
    if (isDirty) {
      confirmDiscard(navigate);
    } else {
      navigate();
    }
  }

  function selectDate(newDate: IsoDate): void {
    if (newDate !== date) leaveDay(() => openPlan(newDate));
  }

  return (
    <Screen>
      <TitleHeader title={t("plan.title")} actions={<DayActions date={date} stops={stops} />}>
        <DateStrip {...dateProps} onChange={selectDate} />
      </TitleHeader>
      <QueryState
        query={planQuery}
        skeleton={
          <View style={layout.content}>
            <SkeletonList aria-label={t("common.loading")} variant="thumbnail" />
          </View>
        }
      >
        {() => (
          <DayContent
            key={date}
            draft={draft}
            stops={stops}
            onChooseDate={() => setIsCalendarOpen(true)}
            onSuggestDay={() => leaveDay(() => navigation.navigate("SuggestDay", { date }))}
          />
        )}
      </QueryState>
      <SaveFooter draft={draft} onDiscard={confirmDiscard} />
      {isDirty && <LeaveGuard confirmLeave={confirmDiscard} />}
      <CalendarSheet
        {...dateProps}
        visible={isCalendarOpen}
        onChange={selectDate}
        onClose={() => setIsCalendarOpen(false)}
      />
      {discardRequest && (
        <DiscardSheet onConfirm={discardEdits} onClose={() => setDiscardRequest(null)} />
      )}
    </Screen>
  );
}
