import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useAtom } from "jotai";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Carousel } from "@/components/Carousel";
import { ProgrammeCard } from "@/components/event/ProgrammeCard";
import { NoMatches } from "@/components/filters/NoMatches";
import { ResultCount } from "@/components/filters/ResultCount";
import { type AgendaFilters, type AgendaItem, EMPTY_AGENDA_FILTERS } from "@/domain/events/agenda";
import { getIstanbulDate } from "@/domain/time";
import { useNow } from "@/hooks/useNow";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { agendaFiltersAtom } from "@/state/eventFilters";
import { spacing } from "@/ui/tokens";
import { EmptySection } from "../EmptySection";
import { ListingsState } from "../ListingsState";
import { AgendaCalendarSheet } from "./AgendaCalendarSheet";
import { AgendaFilterChips } from "./AgendaFilterChips";
import { AgendaRow } from "./AgendaRow";
import { AgendaWeekStrip } from "./AgendaWeekStrip";
import { useAgenda } from "./useAgenda";

export function EventsSection(): ReactElement {
  const { t } = useTranslation();
  const today = getIstanbulDate(useNow());
  const listRef = useRef<FlashListRef<AgendaItem>>(null);
  const [filters, setFilters] = useAtom(agendaFiltersAtom);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const agenda = useAgenda(filters, today);
  const { result, span, items, resultCount, programmes } = agenda;
  const pullToRefresh = usePullToRefresh(result.query, result.capacityQuery);

  function updateFilters(changes: Partial<AgendaFilters>): void {
    listRef.current?.scrollToTop({ animated: false });
    setFilters({ ...filters, ...changes });
  }

  const hasFilter = span !== undefined || filters.categories.length > 0;
  const resetFilters = hasFilter ? () => updateFilters(EMPTY_AGENDA_FILTERS) : undefined;
  const header = (
    <View style={styles.header}>
      <AgendaWeekStrip
        agenda={agenda}
        today={today}
        onChange={dates => updateFilters({ dates })}
        onOpenCalendar={() => setIsCalendarOpen(true)}
      />
      {!hasFilter && programmes.length > 0 && (
        <Carousel
          items={programmes}
          renderCard={programme => <ProgrammeCard programme={programme} style={styles.programme} />}
        />
      )}
      <ResultCount count={resultCount} resultKind="event" onReset={resetFilters} />
    </View>
  );

  return (
    <>
      <AgendaFilterChips
        filters={filters}
        agenda={agenda}
        onChange={updateFilters}
        onOpenCalendar={() => setIsCalendarOpen(true)}
      />
      <ListingsState result={result} skeletonVariant="thumbnail">
        <FlashList
          {...pullToRefresh}
          ref={listRef}
          data={items}
          keyExtractor={item => item.id}
          getItemType={item => item.type}
          renderItem={({ item, index }) => <AgendaRow item={item} isFirst={index === 0} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          ListHeaderComponent={header}
          ListEmptyComponent={
            resetFilters ? (
              <NoMatches message={t("events.agenda.noMatchesHint")} onReset={resetFilters} />
            ) : (
              <EmptySection section="events" onRefresh={pullToRefresh.onRefresh} />
            )
          }
        />
      </ListingsState>
      {isCalendarOpen && (
        <AgendaCalendarSheet
          agenda={agenda}
          today={today}
          value={filters.dates}
          onChange={dates => updateFilters({ dates })}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  programme: { flexGrow: 1 },
  header: { gap: spacing.lg },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
