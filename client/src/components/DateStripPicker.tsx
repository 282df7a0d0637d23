import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "@/hooks/formatters";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { spacing } from "@/ui/tokens";
import { CalendarSheet } from "./CalendarSheet";
import { DateStrip, type DateStripProps } from "./DateStrip";

/** A week strip under the month's name, with a calendar for dates further away. */
export function DateStripPicker(props: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  return (
    <View style={styles.picker}>
      <SectionHeader
        variant="subheading"
        title={formatMonth(props.value)}
        action={{
          label: t("bookings.datePicker.calendar"),
          onPress: () => setIsCalendarOpen(true),
        }}
      />
      <DateStrip {...props} />
      <CalendarSheet {...props} visible={isCalendarOpen} onClose={() => setIsCalendarOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});
