import type { Venue } from "@meltem/api-client";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StopOption } from "@/components/plan/StopOption";
import { describePoi } from "@/domain/map/poiLabels";
import { createPoiSearch } from "@/domain/map/poiSearch";
import { useVenuesQuery } from "@/hooks/catalogue";
import { EmptyState } from "@/ui/components/EmptyState";
import { SearchField } from "@/ui/components/SearchField";

/** The sheet's list is not virtualised. Typing narrows it, so every venue stays within reach. */
const MAX_ROW_COUNT = 60;

export function VenueOptions({ onSelect }: { onSelect(venue: Venue): void }): ReactElement {
  const { t } = useTranslation();
  const venues = useVenuesQuery().data;
  const [query, setQuery] = useState("");
  const searchVenues = useMemo(
    () => createPoiSearch(venues ?? [], venue => describePoi(venue, t)),
    [venues, t],
  );
  const results = searchVenues(query).filter(poi => poi.type !== "amenity");

  return (
    <>
      <SearchField
        value={query}
        placeholder={t("plan.add.search")}
        clearLabel={t("map.search.clear")}
        onChangeText={setQuery}
      />
      {results.slice(0, MAX_ROW_COUNT).map(venue => (
        <StopOption
          key={venue.id}
          photo={venue.photos[0]}
          title={venue.name}
          subtitle={describePoi(venue, t)}
          onPress={() => onSelect(venue)}
        />
      ))}
      {results.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t("plan.add.noVenuesTitle")}
          message={t("plan.add.noVenuesMessage")}
          style={{ flexGrow: 0 }}
        />
      )}
    </>
  );
}
