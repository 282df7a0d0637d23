import type { BookingLimits } from "@meltem/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DateStripPicker } from "@/components/DateStripPicker";
import { getTableDateRange } from "@/domain/tables/tableDates";
import type { TablePreferences } from "@/domain/tables/tableSearch";
import { type ClockTime, createInstant, getIstanbulDate, type IsoDate } from "@/domain/time";
import { useNow } from "@/hooks/useNow";
import { Button } from "@/ui/components/Button";
import { ChoiceGrid } from "@/ui/components/ChoiceGrid";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { Sheet } from "@/ui/components/Sheet";
import { Stepper } from "@/ui/components/Stepper";
import { spacing } from "@/ui/tokens";

type TablePreferencesSheetProps = {
  initialPreferences: TablePreferences & { date: IsoDate };
  limits: BookingLimits;
  /** Null ends the search for a table. */
  onApply(preferences: TablePreferences | null): void;
  onClose(): void;
};

const EARLIEST = "earliest";
const TARGET_TIMES: ClockTime[] = [
  "09:00",
  "10:00",
  "11:00",
  "12:00",
  "13:00",
  "14:00",
  "18:00",
  "19:00",
  "20:00",
  "21:00",
  "22:00",
];

export function TablePreferencesSheet({
  initialPreferences,
  limits,
  onApply,
  onClose,
}: TablePreferencesSheetProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const today = getIstanbulDate(now);
  const { maxDate } = getTableDateRange(now, limits);
  const [draft, setDraft] = useState(initialPreferences);

  const timeOptions = [
    { value: EARLIEST, label: t("explore.dine.earliest") },
    ...TARGET_TIMES.map(time => ({
      value: time,
      label: time,
      disabled: createInstant(draft.date, time) < now,
    })),
  ];

  return (
    <Sheet
      visible
      title={t("explore.dine.findTable")}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t("explore.filters.clear")}
            onPress={() => onApply(null)}
          />
          <Button label={t("explore.dine.showTimes")} onPress={() => onApply(draft)} />
        </>
      }
    >
      <Stepper
        label={t("tables.guests")}
        value={draft.partySize}
        min={1}
        max={limits.maxTablePartySize}
        decrementLabel={t("tables.removeGuest")}
        incrementLabel={t("tables.addGuest")}
        onChange={partySize => setDraft({ ...draft, partySize })}
      />
      <DateStripPicker
        value={draft.date}
        minDate={today}
        maxDate={maxDate}
        onChange={date => setDraft({ ...draft, date })}
      />
      <View style={styles.group}>
        <SectionHeader variant="subheading" title={t("explore.dine.time")} />
        <ChoiceGrid
          options={timeOptions}
          value={draft.time ?? EARLIEST}
          onChange={value => setDraft({ ...draft, time: value === EARLIEST ? null : value })}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
