import type { TableSlot, Venue } from "@meltem/api-client";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CloudOff from "lucide-react-native/icons/cloud-off";
import DoorOpen from "lucide-react-native/icons/door-open";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MAX_SLOTS_PER_VENUE } from "@/domain/tables/tableSearch";
import { isWalkInOnly } from "@/domain/venues/venueFilters";
import { useBookingFormatters } from "@/hooks/formatters";
import { useIsOffline } from "@/hooks/useIsOffline";
import { Button } from "@/ui/components/Button";
import { ChoiceTile } from "@/ui/components/ChoiceTile";
import { Grid } from "@/ui/components/Grid";
import { Skeleton } from "@/ui/components/Skeleton";
import { joinLabels } from "@/ui/joinLabels";
import { layout, radii, sizes, spacing } from "@/ui/tokens";
import { CardNote } from "../CardNote";
import type { FreeTables } from "./useFreeTables";

type FreeTimesProps = {
  venue: Venue;
  tables: FreeTables;
  /** Called without a slot to look at other days. */
  onReserve(slot?: TableSlot): void;
};

const SKELETON_KEYS = Array.from({ length: MAX_SLOTS_PER_VENUE }, (_, index) => index);

/** The footer of a Dine card while the visitor looks for a table. */
export function FreeTimes({ venue, tables, onReserve }: FreeTimesProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isWalkInOnly(venue))
    return <CardNote icon={DoorOpen} color="success" text={t("venue.walkIns")} />;

  if (isOffline || tables.query.isLoadingError) {
    return (
      <CardNote icon={CloudOff} color="textSecondary" text={t("explore.dine.timesUnavailable")} />
    );
  }

  if (!tables.slotsByVenueId) {
    return (
      <View accessible role="progressbar" aria-label={t("explore.dine.loadingTimes")}>
        <Grid>
          {SKELETON_KEYS.map(key => (
            <Skeleton key={key} height={sizes.touchTarget} radius={radii.control} />
          ))}
        </Grid>
      </View>
    );
  }

  const slots = tables.slotsByVenueId.get(venue.id);
  if (!slots) {
    return (
      <View style={styles.noSlots}>
        <CardNote
          icon={CalendarX}
          color="textSecondary"
          text={t("tables.noSlots.title", { count: tables.partySize })}
        />
        <Button
          variant="link"
          label={t("explore.dine.otherDays")}
          aria-label={t("explore.dine.otherDaysAt", { name: venue.name })}
          onPress={onReserve}
        />
      </View>
    );
  }

  return (
    <Grid>
      {slots.map(slot => (
        <SlotTile
          key={slot.id}
          venueName={venue.name}
          slot={slot}
          onPress={() => onReserve(slot)}
        />
      ))}
    </Grid>
  );
}

type SlotTileProps = { venueName: string; slot: TableSlot; onPress(): void };

function SlotTile({ venueName, slot, onPress }: SlotTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatOvernight, formatShortOvernight } = useBookingFormatters();

  return (
    <ChoiceTile
      label={slot.time}
      caption={formatShortOvernight(slot.date, slot.startsAt)}
      aria-label={joinLabels(
        t("explore.dine.reserveSlot", { time: slot.time, name: venueName }),
        formatOvernight(slot.date, slot.startsAt),
      )}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  noSlots: { ...layout.row, justifyContent: "space-between", marginBottom: -spacing.sm },
});
