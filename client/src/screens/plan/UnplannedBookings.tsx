import type { PlanItem } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createBookingItem, listUnplannedBookings } from "@/domain/plan/items";
import type { IsoDate } from "@/domain/time";
import { useUpcomingBookingsQuery } from "@/hooks/bookings";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { colors, radii, spacing } from "@/ui/tokens";
import { ItemOptions } from "./ItemOptions";

type UnplannedBookingsProps = { date: IsoDate; items: PlanItem[]; onAdd(item: PlanItem): void };

/** Offers the day's bookings that are not among `items`. */
export function UnplannedBookings({
  date,
  items,
  onAdd,
}: UnplannedBookingsProps): ReactElement | null {
  const { t } = useTranslation();
  const bookings = useUpcomingBookingsQuery().data ?? [];
  const newItems = listUnplannedBookings(bookings, date, items).map(createBookingItem);
  if (newItems.length === 0) return null;

  function addAllItems(): void {
    for (const item of newItems) onAdd(item);
  }

  const addAllAction = { label: t("plan.bookings.addAll"), onPress: addAllItems };

  return (
    <View style={styles.panel}>
      <SectionHeader
        variant="subheading"
        title={t("plan.bookings.title", { count: newItems.length })}
        action={newItems.length > 1 ? addAllAction : undefined}
      />
      <ItemOptions items={newItems} onSelect={onAdd} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.accentSoft,
  },
});
