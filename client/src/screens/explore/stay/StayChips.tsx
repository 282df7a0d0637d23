import CalendarDays from "lucide-react-native/icons/calendar-days";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StaySheet, type StaySheetName } from "@/components/stay/StaySheet";
import type { StayCriteria } from "@/domain/stay/stayRules";
import { useStayFormatters } from "@/hooks/formatters";
import type { StaySearch } from "@/hooks/useStaySearch";
import { Chip } from "@/ui/components/Chip";
import { ChipRow } from "@/ui/components/ChipRow";
import { joinLabels } from "@/ui/joinLabels";

type StayChipsProps = { search: StaySearch; onChange(changes: StayCriteria): void };

export function StayChips({ search, onChange }: StayChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatStayDates, formatPartySize } = useStayFormatters();
  const [openSheet, setOpenSheet] = useState<StaySheetName>();
  const dates = search.dates && formatStayDates(search.dates);
  const party = formatPartySize(search.party);

  return (
    <ChipRow>
      <Chip
        role="button"
        icon={CalendarDays}
        label={dates ?? t("stay.dates.choose")}
        aria-label={dates && joinLabels(t("stay.dates.label"), dates)}
        selected={dates !== undefined}
        onPress={() => setOpenSheet("dates")}
      />
      <Chip
        icon={Users}
        label={party}
        aria-label={joinLabels(t("stay.guests.label"), party)}
        onPress={() => setOpenSheet("guests")}
      />
      <StaySheet
        name={openSheet}
        search={search}
        onChange={onChange}
        onClose={() => setOpenSheet(undefined)}
      />
    </ChipRow>
  );
}
