import { Select } from "@mantine/core";
import { DatePickerInput, type DatePickerPreset } from "@mantine/dates";
import { zBookingKind, zBookingStatus } from "@meltem/api-client/zod";
import { CalendarDays } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FilterBar } from "@/components/FilterBar";
import { VenueFilter } from "@/components/VenueFilter";
import { addDays, getIstanbulDate } from "@/domain/time";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import { BookingSearchInput } from "./BookingSearchInput";
import { useBookingFilters } from "./useBookingFilters";

/** The offsets are in days from today. */
const DATE_PRESETS = [
  { name: "today", startOffset: 0, endOffset: 0 },
  { name: "tomorrow", startOffset: 1, endOffset: 1 },
  { name: "nextWeek", startOffset: 0, endOffset: 6 },
  { name: "yesterday", startOffset: -1, endOffset: -1 },
  { name: "lastMonth", startOffset: -30, endOffset: -1 },
] as const;

export function BookingFilterBar({
  defaultDatesLabel,
}: {
  defaultDatesLabel: string;
}): ReactElement {
  const { t } = useTranslation();
  const filters = useBookingFilters();
  const [, updateParameters] = useUrlParameters();
  const today = getIstanbulDate(new Date());

  return (
    <FilterBar>
      <BookingSearchInput
        value={filters.search ?? ""}
        onChange={search => updateParameters({ search })}
      />
      <DatePickerInput
        type="range"
        label={t("bookings.filters.dates")}
        placeholder={filters.search ? t("bookings.filters.anyDate") : defaultDatesLabel}
        leftSection={<CalendarDays size={18} />}
        miw={{ sm: 200 }}
        valueFormat="D MMM"
        clearable
        allowSingleDateInRange
        presets={DATE_PRESETS.map<DatePickerPreset<"range">>(
          ({ name, startOffset, endOffset }) => ({
            label: t(`bookings.filters.presets.${name}`),
            value: [addDays(today, startOffset), addDays(today, endOffset)],
          }),
        )}
        value={[filters.startDate ?? null, filters.endDate ?? null]}
        onChange={([startDate, endDate]) => updateParameters({ startDate, endDate })}
      />
      <VenueFilter label={t("common.venue")} placeholder={t("common.all")} miw={{ sm: 190 }} />
      <Select
        label={t("bookings.fields.kind")}
        data={zBookingKind.options.map(value => ({ value, label: t(`bookings.kinds.${value}`) }))}
        value={filters.kind ?? null}
        onChange={kind => updateParameters({ kind })}
        placeholder={t("common.all")}
        clearable
      />
      <Select
        label={t("bookings.fields.status")}
        data={zBookingStatus.options.map(value => ({
          value,
          label: t(`bookings.statuses.${value}`),
        }))}
        value={filters.status ?? null}
        onChange={status => updateParameters({ status })}
        placeholder={t("common.all")}
        clearable
      />
    </FilterBar>
  );
}
