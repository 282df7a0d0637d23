import CalendarDays from "lucide-react-native/icons/calendar-days";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StaySheet, type StaySheetName } from "@/components/stay/StaySheet";
import { useStayFormatters } from "@/hooks/formatters";
import { SelectField } from "@/ui/components/SelectField";
import { spacing } from "@/ui/tokens";
import type { RouteStaySearch } from "./useRouteStaySearch";

type StayFieldsProps = { search: RouteStaySearch; initialSheet?: StaySheetName };

/** The dates and the party of `search`, with the sheets that change them. */
export function StayFields({ search, initialSheet }: StayFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatStayDates, formatPartySize } = useStayFormatters();
  const [openSheet, setOpenSheet] = useState(initialSheet);

  return (
    <View style={styles.fields}>
      <SelectField
        hideLabel
        icon={CalendarDays}
        label={t("stay.dates.label")}
        value={search.dates && formatStayDates(search.dates)}
        placeholder={t("stay.dates.choose")}
        onPress={() => setOpenSheet("dates")}
        style={styles.dates}
      />
      <SelectField
        hideLabel
        icon={Users}
        label={t("stay.guests.label")}
        value={formatPartySize(search.party)}
        onPress={() => setOpenSheet("guests")}
        style={styles.guests}
      />
      <StaySheet
        name={openSheet}
        search={search}
        onChange={search.updateCriteria}
        onClose={() => setOpenSheet(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  dates: { flexGrow: 10, flexShrink: 1 },
  guests: { flexGrow: 1, flexShrink: 1 },
});
