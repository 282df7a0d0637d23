import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useNextTableDateQuery } from "@/hooks/availability";
import { useFormatters } from "@/hooks/useFormatters";
import { Button } from "@/ui/components/Button";
import { IconTile } from "@/ui/components/IconTile";
import { Skeleton } from "@/ui/components/Skeleton";
import { TextPair } from "@/ui/components/TextPair";
import { colors, layout, radii, sizes, spacing } from "@/ui/tokens";
import type { TableSelection } from "./useTableSelection";

/** Offers the next day that has a table for the same party. */
export function NoFreeSlots({ selection }: { selection: TableSelection }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatLongDate } = useFormatters();
  const { search, updateChoices } = selection;
  const { data: nextDate, isLoading, isLoadingError, refetch } = useNextTableDateQuery(search);

  return (
    <View style={styles.panel}>
      <View accessible style={layout.row}>
        <IconTile icon={CalendarX} color="dine" />
        <TextPair
          title={t("tables.noSlots.title", { count: search.partySize })}
          subtitle={
            nextDate === null ? t("tables.noSlots.noLaterDate") : formatLongDate(search.date)
          }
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
