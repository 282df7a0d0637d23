import type { EventCategory } from "@meltem/api-client";
import { zEventCategory } from "@meltem/api-client/zod-app";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EVENT_CATEGORY_ICONS } from "@/components/categoryIcons";
import { MultiFilterChip } from "@/components/filters/MultiFilterChip";
import type { AgendaFilters, DateFilter } from "@/domain/events/agenda";
import { useFormatters } from "@/hooks/formatters";
import { Chip } from "@/ui/components/Chip";
import { ChipRow } from "@/ui/components/ChipRow";
import type { ListOption } from "@/ui/components/OptionRow";
import { joinLabels } from "@/ui/joinLabels";
import type { Agenda } from "./useAgenda";

type AgendaFilterChipsProps = {
  filters: AgendaFilters;
  agenda: Agenda;
  onChange(changes: Partial<AgendaFilters>): void;
  onOpenCalendar(): void;
};

export function AgendaFilterChips({
  filters: { dates, categories },
  agenda: { span, resultCount },
  onChange,
  onOpenCalendar,
}: AgendaFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const isShortcut = dates === "today" || dates === "weekend";
  const rangeLabel =
    span && !isShortcut ? formatDateRange(span.startDate, span.endDate) : undefined;
  const categoryOptions = zEventCategory.options.map<ListOption<EventCategory>>(value => ({
    value,
    label: t(`catalogue.eventCategories.${value}`),
    icon: EVENT_CATEGORY_ICONS[value],
    iconColor: "events",
  }));

  function toggleShortcut(shortcut: DateFilter): void {
    onChange({ dates: dates === shortcut ? {} : shortcut });
  }

  return (
    <ChipRow>
      <Chip
        label={t("common.today")}
        selected={dates === "today"}
        onPress={() => toggleShortcut("today")}
      />
      <Chip
        label={t("events.agenda.weekend")}
        selected={dates === "weekend"}
        onPress={() => toggleShortcut("weekend")}
      />
      <MultiFilterChip
        title={t("events.agenda.category")}
        options={categoryOptions}
        values={categories}
        resultCount={resultCount}
        resultKind="event"
        onChange={values => onChange({ categories: values })}
      />
      <Chip
        dropdown
        label={rangeLabel ?? t("events.agenda.dates")}
        aria-label={joinLabels(t("events.agenda.dates"), rangeLabel)}
        selected={rangeLabel !== undefined}
        onPress={onOpenCalendar}
      />
    </ChipRow>
  );
}
