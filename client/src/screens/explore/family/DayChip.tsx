import CalendarDays from "lucide-react-native/icons/calendar-days";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FilterSheet } from "@/components/filters/FilterSheet";
import type { EventListing } from "@/domain/events/listings";
import { listSessionDates } from "@/domain/events/sessions";
import { addDays, type IsoDate } from "@/domain/time";
import { SCHEDULE_DAYS_AHEAD } from "@/hooks/eventSchedule";
import { useFormatters } from "@/hooks/formatters";
import { useCalendarLabels } from "@/hooks/useCalendarLabels";
import { Calendar } from "@/ui/components/Calendar";
import { Chip } from "@/ui/components/Chip";
import { joinLabels } from "@/ui/joinLabels";

type DayChipProps = {
  value: IsoDate | undefined;
  today: IsoDate;
  /** The calendar marks the days of their sessions. */
  listings: EventListing[];
  resultCount: number;
  onChange(date: IsoDate | undefined): void;
};

export function DayChip({
  value,
  today,
  listings,
  resultCount,
  onChange,
}: DayChipProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatters();
  const calendarLabels = useCalendarLabels();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("family.filters.day");
  const label = value ? formatDayAndMonth(value) : t("family.filters.anyDay");

  return (
    <>
      <Chip
        role="button"
        icon={CalendarDays}
        label={label}
        aria-label={joinLabels(title, label)}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FilterSheet
          visible
          title={title}
          resultCount={resultCount}
          onClear={() => onChange(undefined)}
          onClose={() => setIsOpen(false)}
        >
          <Calendar
            value={value}
            today={today}
            minDate={today}
            maxDate={addDays(today, SCHEDULE_DAYS_AHEAD)}
            markedDates={listSessionDates(listings.flatMap(listing => listing.sessions))}
            labels={{ ...calendarLabels, marked: t("events.sessions.marked") }}
            onChange={onChange}
          />
        </FilterSheet>
      )}
    </>
  );
}
