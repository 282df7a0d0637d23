import type { TableSlot, Venue } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { sortByAvailability } from "@/domain/tables/tableSearch";
import {
  DINING_TYPES,
  EMPTY_VENUE_FILTERS,
  filterVenues,
  hasActiveFilter,
} from "@/domain/venues/venueFilters";
import { useVenuesQuery } from "@/hooks/catalogue";
import { useNow } from "@/hooks/useNow";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { dineFiltersAtom, tablePreferencesAtom } from "@/state/venueFilters";
import { ChipRow } from "@/ui/components/ChipRow";
import { VenueList } from "../VenueList";
import { DineFilterChips } from "./DineFilterChips";
import { FreeTablesNotice } from "./FreeTablesNotice";
import { FreeTimes } from "./FreeTimes";
import { TablePreferencesChip } from "./TablePreferencesChip";
import { useFreeTables } from "./useFreeTables";

export function DineSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn("table");
  const now = useNow();
  const [filters, setFilters] = useAtom(dineFiltersAtom);
  const [preferences, setPreferences] = useAtom(tablePreferencesAtom);
  const { data: allVenues = [] } = useVenuesQuery();

  const diningVenues = allVenues.filter(venue => DINING_TYPES.includes(venue.type));
  const venues = filterVenues(diningVenues, filters, now);
  const tables = useFreeTables(preferences, venues, filters.meals);
  const sortedVenues = tables?.slotsByVenueId
    ? sortByAvailability(venues, tables.slotsByVenueId, tables.target)
    : venues;

  function openTableBooking(venue: Venue, slot?: TableSlot): void {
    const choices = {
      date: tables?.date,
      partySize: tables?.partySize,
      meal: slot?.meal ?? filters.meals[0],
      slotId: slot?.id,
    };
    requireSignIn(() => navigation.navigate("TableBooking", { venueId: venue.id, ...choices }));
  }

  return (
    <>
      <ChipRow>
        <TablePreferencesChip preferences={preferences} tables={tables} onChange={setPreferences} />
        <DineFilterChips
          venues={diningVenues}
          filters={filters}
          resultCount={venues.length}
          onChange={changes => setFilters({ ...filters, ...changes })}
        />
      </ChipRow>
      <VenueList
        section="dine"
        venues={sortedVenues}
        filterKey={JSON.stringify([filters, preferences])}
        onReset={hasActiveFilter(filters) ? () => setFilters(EMPTY_VENUE_FILTERS) : undefined}
        relatedQueries={tables ? [tables.query] : []}
        notice={tables && <FreeTablesNotice tables={tables} />}
        offlineMessage={tables ? t("explore.dine.timesOffline") : undefined}
        renderCardFooter={venue =>
          tables && (
            <FreeTimes
              venue={venue}
              tables={tables}
              onReserve={slot => openTableBooking(venue, slot)}
            />
          )
        }
      />
    </>
  );
}
