import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinFacts } from "@/domain/joinFacts";
import { canSaveItems, upsertItem } from "@/domain/plan/items";
import type { PlanTarget } from "@/domain/plan/target";
import { createStop } from "@/domain/plan/timeline";
import { useFormatters, usePlanFormatters } from "@/hooks/formatters";
import { useOpenPlan } from "@/hooks/navigation";
import { usePlanQuery, useSavePlanMutation } from "@/hooks/plan";
import { useIsOffline } from "@/hooks/useIsOffline";
import { usePlanDateRange } from "@/hooks/usePlanDateRange";
import { usePlanDraft } from "@/hooks/usePlanDraft";
import { useTimelineSources } from "@/hooks/useTimelineSources";
import { Button } from "@/ui/components/Button";
import { Sheet } from "@/ui/components/Sheet";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { showToast } from "@/ui/showToast";
import { DateStripPicker } from "../DateStripPicker";
import { QueryState } from "../QueryState";
import { SaveNotice } from "./SaveNotice";
import { StopSummary } from "./StopSummary";
import { useDescribeStop } from "./useDescribeStop";
import { useNewPlanItem } from "./useNewPlanItem";
import { VisitTimeFields } from "./VisitTimeFields";

type AddToPlanSheetProps = { target: PlanTarget; onClose(): void };

/** Saves the day at once, so that the visitor can carry on browsing. */
export function AddToPlanSheet({ target, onClose }: AddToPlanSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatTimes } = usePlanFormatters();
  const describeStop = useDescribeStop();
  const openPlan = useOpenPlan();
  const isOffline = useIsOffline();
  const dateRange = usePlanDateRange();
  const sources = useTimelineSources();
  const planQuery = usePlanQuery();
  const saveMutation = useSavePlanMutation();
  const { day, item, setDate, setTimes } = useNewPlanItem(target, planQuery.data ?? []);
  const { date } = day;
  const draft = usePlanDraft(date);
  const items = upsertItem(day.items, item);

  function handleSuccess(): void {
    onClose();
    showToast({
      message: t("plan.added", { date: formatDate(date) }),
      action: { label: t("plan.view"), onPress: () => openPlan(date) },
    });
  }

  function saveDay(): void {
    saveMutation.mutate({ ...day, items }, { onSuccess: handleSuccess });
  }

  function resolveInPlan(): void {
    draft.updateItems(draftItems => upsertItem(draftItems, item));
    onClose();
    openPlan(date);
  }

  return (
    <Sheet
      visible
      title={t("plan.addToPlan")}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={
        <>
          <View style={styles.notice}>
            <SaveNotice
              items={items}
              error={saveMutation.error}
              onRetry={saveDay}
              overlapAction={{ label: t("plan.overlap.resolve"), onPress: resolveInPlan }}
            />
          </View>
          <Button
            label={t("plan.addToDate", { date: formatDate(date) })}
            loading={saveMutation.isPending}
            disabled={isOffline || !planQuery.data || !canSaveItems(items)}
            onPress={saveDay}
          />
        </>
      }
    >
      <QueryState
        query={planQuery}
        skeleton={<SkeletonList aria-label={t("common.loading")} variant="thumbnail" count={1} />}
      >
        {() => (
          <>
            <StopSummary
              {...describeStop(createStop(item, sources))}
              overline={joinFacts(formatDate(date), formatTimes(item))}
            />
            {"venue" in target && (
              <>
                <DateStripPicker {...dateRange} value={date} onChange={setDate} />
                <VisitTimeFields
                  date={date}
                  venue={target.venue}
                  value={item}
                  onChange={setTimes}
                />
              </>
            )}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A line of its own in the footer, so it stays beside the button that it disables.
  notice: { width: "100%" },
});
