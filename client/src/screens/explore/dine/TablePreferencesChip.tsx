import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { joinFacts } from "@/domain/joinFacts";
import { DEFAULT_TABLE_PREFERENCES, type TablePreferences } from "@/domain/tables/tableSearch";
import { getIstanbulDate } from "@/domain/time";
import { useDestinationQuery } from "@/hooks/catalogue";
import { useFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";
import { Chip } from "@/ui/components/Chip";
import { joinLabels } from "@/ui/joinLabels";
import { TablePreferencesSheet } from "./TablePreferencesSheet";
import type { FreeTables } from "./useFreeTables";

type TablePreferencesChipProps = {
  preferences: TablePreferences | null;
  tables: FreeTables | null;
  onChange(preferences: TablePreferences | null): void;
};

export function TablePreferencesChip({
  preferences,
  tables,
  onChange,
}: TablePreferencesChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const now = useNow();
  const limits = useDestinationQuery().data?.limits;
  const [isOpen, setIsOpen] = useState(false);
  const { time, partySize } = preferences ?? DEFAULT_TABLE_PREFERENCES;

  const date = tables?.date ?? getIstanbulDate(now);
  const [nearestSlots] = tables?.slotsByVenueId?.values() ?? [];
  const isTonight = date === getIstanbulDate(now) && nearestSlots?.[0]?.meal === "dinner";
  const dateLabel = isTonight ? t("common.tonight") : formatRelativeDate(date, now);
  const title = t("explore.dine.dateAndGuests");
  const guestCount = t("common.guestCount", { count: partySize });

  function applyPreferences(nextPreferences: TablePreferences | null): void {
    setIsOpen(false);
    onChange(nextPreferences);
  }

  return (
    <>
      <Chip
        role="button"
        icon={Users}
        label={preferences ? joinFacts(dateLabel, time, String(partySize)) : title}
        aria-label={preferences ? joinLabels(title, joinFacts(dateLabel, time), guestCount) : title}
        selected={preferences !== null}
        disabled={!limits}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && limits && (
        <TablePreferencesSheet
          initialPreferences={{ date, time, partySize }}
          limits={limits}
          onApply={applyPreferences}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
