import type { PlanItem } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Info from "lucide-react-native/icons/info";
import Navigation from "lucide-react-native/icons/navigation";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OverlapNotice } from "@/components/plan/OverlapNotice";
import { useOpenStop } from "@/components/plan/useOpenStop";
import { VisitTimeFields } from "@/components/plan/VisitTimeFields";
import { isFlexible, listNewOverlaps } from "@/domain/plan/items";
import { listStepMoves } from "@/domain/plan/reorder";
import { isStopActive, type TimelineStop } from "@/domain/plan/timeline";
import type { IsoDate } from "@/domain/time";
import { usePlanFormatters } from "@/hooks/formatters";
import { Button } from "@/ui/components/Button";
import { ListRow } from "@/ui/components/ListRow";
import { Notice } from "@/ui/components/Notice";
import { Sheet } from "@/ui/components/Sheet";
import type { StopActions } from "./useStopActions";

type StopSheetProps = {
  date: IsoDate;
  stop: TimelineStop;
  items: PlanItem[];
  actions: StopActions;
  onClose(): void;
};

const MOVE_ICONS = { moveEarlier: ArrowUp, moveLater: ArrowDown };

/** A change of time applies to the draft at once, so closing the sheet loses nothing. */
export function StopSheet({ date, stop, items, actions, onClose }: StopSheetProps): ReactElement {
  const { item, venue } = stop;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStopTitle, formatTimes } = usePlanFormatters();
  const openStop = useOpenStop();
  const index = items.indexOf(item);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet
      visible
      title={formatStopTitle(stop)}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="danger"
            label={t("plan.stop.remove")}
            onPress={() => closeAndRun(() => actions.removeStop(item))}
          />
          <Button label={t("common.done")} onPress={onClose} />
        </>
      }
    >
      {isFlexible(item) && (
        <VisitTimeFields
          date={date}
          venue={venue}
          value={item}
          onChange={times => actions.upsertStop({ ...item, ...times })}
        />
      )}
      {!isFlexible(item) && isStopActive(stop) && (
        <Notice
          title={formatTimes(item)}
          message={t(item.bookingId ? "plan.stop.timeFromBooking" : "plan.stop.timeFromSession")}
        />
      )}
      <OverlapNotice overlaps={listNewOverlaps(items, item)} />
      <View>
        {stop.problem !== "unlisted" && (
          <ListRow
            icon={item.bookingId ? Ticket : Info}
            title={t(item.bookingId ? "plan.stop.viewBooking" : "plan.stop.viewDetails")}
            onPress={() => closeAndRun(() => openStop(stop))}
          />
        )}
        {venue && (
          <ListRow
            icon={Navigation}
            title={t("directions.title")}
            onPress={() => closeAndRun(() => navigation.navigate("Directions", { toId: venue.id }))}
          />
        )}
        {listStepMoves(item, index, items.length).map(({ name, toIndex }) => (
          <ListRow
            key={name}
            icon={MOVE_ICONS[name]}
            title={t(`plan.stop.${name}`)}
            trailing={null}
            onPress={() => closeAndRun(() => actions.moveStop(index, toIndex))}
          />
        ))}
      </View>
    </Sheet>
  );
}
