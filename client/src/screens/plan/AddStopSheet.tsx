import type { PlanItem, Venue } from "@meltem/api-client";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { OverlapNotice } from "@/components/plan/OverlapNotice";
import { VisitTimeFields } from "@/components/plan/VisitTimeFields";
import { createVenueItem, listNewOverlaps } from "@/domain/plan/items";
import { toTimeRange } from "@/domain/plan/minuteRange";
import { findVisitRange } from "@/domain/plan/visitTimes";
import type { IsoDate } from "@/domain/time";
import { Button } from "@/ui/components/Button";
import { SegmentedControl } from "@/ui/components/SegmentedControl";
import { Sheet } from "@/ui/components/Sheet";
import { spacing } from "@/ui/tokens";
import { SessionOptions } from "./SessionOptions";
import { VenueOptions } from "./VenueOptions";

type AddStopSheetProps = {
  date: IsoDate;
  items: PlanItem[];
  onAdd(item: PlanItem): void;
  onClose(): void;
};

const SOURCES = ["venues", "events"] as const;

/** An event is added with one tap. A venue takes a second step, for its times. */
export function AddStopSheet({ date, items, onAdd, onClose }: AddStopSheetProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [source, setSource] = useState<(typeof SOURCES)[number]>("venues");
  const [visit, setVisit] = useState<{ venue: Venue; item: PlanItem } | null>(null);

  function selectVenue(venue: Venue): void {
    const times = toTimeRange(date, findVisitRange(venue, date, items, new Date()));
    setVisit({ venue, item: createVenueItem(randomUUID(), venue, times) });
  }

  function addItem(item: PlanItem): void {
    onClose();
    onAdd(item);
  }

  if (visit) {
    const { venue, item } = visit;
    return (
      <Sheet
        key="times"
        visible
        title={venue.name}
        closeLabel={t("common.close")}
        onClose={onClose}
        footer={
          <>
            <Button variant="secondary" label={t("common.back")} onPress={() => setVisit(null)} />
            <Button label={t("plan.add.confirm")} onPress={() => addItem(item)} />
          </>
        }
      >
        <VisitTimeFields
          date={date}
          venue={venue}
          value={item}
          onChange={times => setVisit({ venue, item: { ...item, ...times } })}
        />
        <OverlapNotice overlaps={listNewOverlaps(items, item)} />
      </Sheet>
    );
  }

  // The minimum height keeps the sheet still while a search shortens the list.
  return (
    <Sheet
      key="options"
      visible
      title={t("plan.add.title")}
      closeLabel={t("common.close")}
      onClose={onClose}
    >
      <View style={{ minHeight: height, gap: spacing.md }}>
        <SegmentedControl
          options={SOURCES.map(value => ({ value, label: t(`plan.add.${value}`) }))}
          value={source}
          onChange={setSource}
        />
        {source === "venues" ? (
          <VenueOptions onSelect={selectVenue} />
        ) : (
          <SessionOptions date={date} items={items} onSelect={addItem} />
        )}
      </View>
    </Sheet>
  );
}
