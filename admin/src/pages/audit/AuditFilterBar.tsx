import { Select } from "@mantine/core";
import { DatePickerInput } from "@mantine/dates";
import { listAuditAuthors } from "@meltem/api-client";
import { zAuditAction, zAuditEntityType } from "@meltem/api-client/zod";
import { useQuery } from "@tanstack/react-query";
import { CalendarDays } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FilterBar } from "@/components/FilterBar";
import { SearchableSelect } from "@/components/SearchableSelect";
import { VenueSelect } from "@/components/VenueSelect";
import { getIstanbulDate } from "@/domain/time";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import type { AuditFilters } from "./auditFilters";

interface AuditFilterBarProps {
  filters: AuditFilters;
  onChange: (changes: Partial<Record<keyof AuditFilters, string | null>>) => void;
}

export function AuditFilterBar({ filters, onChange }: AuditFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { venues } = useCurrentMember();
  const { data: authors = [] } = useQuery({
    queryKey: ["auditAuthors"],
    queryFn: async () => (await listAuditAuthors()).data,
  });

  return (
    <FilterBar>
      <DatePickerInput
        type="range"
        label={t("audit.dates")}
        placeholder={t("audit.anyDate")}
        leftSection={<CalendarDays size={18} />}
        flex="1 1 15rem"
        clearable
        allowSingleDateInRange
        maxDate={getIstanbulDate(new Date())}
        value={[filters.startDate ?? null, filters.endDate ?? null]}
        onChange={([startDate, endDate]) => onChange({ startDate, endDate })}
      />
      <SearchableSelect
        label={t("audit.member")}
        placeholder={t("audit.everyone")}
        data={authors.map(({ id, name }) => ({ value: id, label: name }))}
        clearable
        value={filters.staffId ?? null}
        onChange={staffId => onChange({ staffId })}
      />
      <Select
        label={t("audit.action")}
        placeholder={t("common.all")}
        data={zAuditAction.options.map(value => ({ value, label: t(`audit.actions.${value}`) }))}
        clearable
        value={filters.action ?? null}
        onChange={action => onChange({ action })}
      />
      <Select
        label={t("audit.entityType")}
        placeholder={t("common.all")}
        data={zAuditEntityType.options.map(value => ({
          value,
          label: t(`audit.entityTypes.${value}`),
        }))}
        clearable
        value={filters.entityType ?? null}
        onChange={entityType => onChange({ entityType })}
      />
      <VenueSelect
        label={t("common.venue")}
        venues={venues}
        flex="1 1 11rem"
        clearable
        value={filters.venueId ?? null}
        onChange={venueId => onChange({ venueId })}
      />
    </FilterBar>
  );
}
