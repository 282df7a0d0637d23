import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { listUnplannedBookings } from "@/domain/plan/items";
import type { TimelineStop } from "@/domain/plan/timeline";
import { useUpcomingBookingsQuery } from "@/hooks/bookings";
import type { PlanDraft } from "@/hooks/usePlanDraft";
import { Button } from "@/ui/components/Button";
import { EmptyState } from "@/ui/components/EmptyState";
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingActionButton,
} from "@/ui/components/FloatingActionButton";
import { useIsWindowShort } from "@/ui/hooks/useIsWindowShort";
import { illustrations, layout, spacing } from "@/ui/tokens";
import { AddStopSheet } from "./AddStopSheet";
import { DayHeader } from "./DayHeader";
import { PlanTimeline } from "./PlanTimeline";
import { StopSheet } from "./StopSheet";
import { useStopActions } from "./useStopActions";

type DayContentProps = {
  draft: PlanDraft;
  stops: TimelineStop[];
  onChooseDate(): void;
  onSuggestDay(): void;
};

export function DayContent({
  draft,
  stops,
  onChooseDate,
  onSuggestDay,
}: DayContentProps): ReactElement {
  const { date } = draft.savedDay;
  const { t } = useTranslation();
  const hasRoomForPicture = !useIsWindowShort();
  const actions = useStopActions(draft);
  const [isAdding, setIsAdding] = useState(false);
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const bookings = useUpcomingBookingsQuery().data ?? [];
  const isEmpty = stops.length === 0 && listUnplannedBookings(bookings, date, []).length === 0;
  const openStop = stops.find(stop => stop.item.id === openItemId);

  const emptyState = (
    <EmptyState
      picture={hasRoomForPicture ? illustrations.emptyPlan : undefined}
      icon={hasRoomForPicture ? undefined : Sparkles}
      title={t("plan.empty.title")}
      message={t("plan.empty.message")}
      action={{ label: t("suggestions.title"), onPress: onSuggestDay }}
      secondaryAction={{ label: t("plan.add.title"), onPress: () => setIsAdding(true) }}
      style={styles.emptyState}
    />
  );
  const suggestButton = (
    <Button
      variant="link"
      icon={Sparkles}
      label={t("suggestions.fillDay")}
      onPress={onSuggestDay}
    />
  );

  return (
    <View style={layout.fill}>
      <PlanTimeline
        date={date}
        stops={stops}
        actions={actions}
        header={
          <DayHeader
            draft={draft}
            stops={stops}
            onAdd={actions.upsertStop}
            onChooseDate={onChooseDate}
          />
        }
        footer={isEmpty ? emptyState : suggestButton}
        onOpenStop={stop => setOpenItemId(stop.item.id)}
      />
      {!isEmpty && (
        <FloatingActionButton
          icon={Plus}
          aria-label={t("plan.add.title")}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <AddStopSheet
          date={date}
          items={draft.items}
          onAdd={actions.upsertStop}
          onClose={() => setIsAdding(false)}
        />
      )}
      {openStop && (
        <StopSheet
          date={date}
          stop={openStop}
          items={draft.items}
          actions={actions}
          onClose={() => setOpenItemId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // An empty day has no floating button to keep clear of.
  emptyState: { paddingVertical: spacing.sm, marginBottom: -FLOATING_BUTTON_CLEARANCE },
});
