import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { NotifyMeButton } from "@/components/notifications/NotifyMeButton";
import { useNextTableDateQuery, useOpenMealsQuery } from "@/hooks/availability";
import { useFormatters } from "@/hooks/formatters";
import { Button } from "@/ui/components/Button";
import { IconTile } from "@/ui/components/IconTile";
import { Skeleton } from "@/ui/components/Skeleton";
import { TextPair } from "@/ui/components/TextPair";
import { colors, layout, radii, sizes, spacing } from "@/ui/tokens";
import { SlotsSkeleton } from "./TableBookingSkeleton";
import type { TableSelection } from "./useTableSelection";

/** Offers the next day that has a table for the same party and, for a full meal, the waitlist. */
export function NoFreeSlots({ selection }: { selection: TableSelection }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatLongDate } = useFormatters();
  const { search, meal, updateChoices } = selection;
  const { venueId, date, partySize } = search;
  const openMealsQuery = useOpenMealsQuery(venueId, date);
  const { data: nextDate, isLoading, isLoadingError, refetch } = useNextTableDateQuery(search);
  if (openMealsQuery.isLoading) return <SlotsSkeleton />;

  const isMealClosed = openMealsQuery.data?.includes(meal) === false;
  const title = isMealClosed
    ? t("tables.noSlots.closedMeal", { meal: t(`catalogue.meals.${meal}`) })
    : t("tables.noSlots.title", { count: partySize });

  return (
    <View style={styles.panel}>
      <View accessible style={layout.row}>
        <IconTile icon={CalendarX} color="dine" />
        <TextPair
          title={title}
          subtitle={nextDate === null ? t("tables.noSlots.noLaterDate") : formatLongDate(date)}
        />
      </View>
      {isLoading && <Skeleton height={sizes.touchTarget} radius={radii.control} />}
      {isLoadingError && (
        <Button compact label={t("tables.noSlots.findNextDate")} onPress={refetch} />
      )}
      {nextDate && (
        <Button
          compact
          label={t("tables.noSlots.nextDate", { date: formatDate(nextDate) })}
          onPress={() => updateChoices({ date: nextDate, slotId: undefined })}
        />
      )}
      {!isMealClosed && (
        <NotifyMeButton
          variant="surface"
          request={{ kind: "table", venueId, date, meal, partySize }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
});
