import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createSearch } from "@/domain/search/createSearch";
import { listSearchEntries, type SearchEntry } from "@/domain/search/searchEntries";
import {
  useAmenitiesQuery,
  useArticlesQuery,
  useDestinationQuery,
  useEventsQuery,
  useProgrammesQuery,
  useVenuesQuery,
} from "@/hooks/catalogue";
import { useLocale } from "@/hooks/useLocale";

/** Returns a function that searches the cached catalogue, so it works offline. */
export function useCatalogueSearch(): (query: string) => SearchEntry[] {
  const { i18n } = useTranslation();
  const locale = useLocale();
  const venues = useVenuesQuery().data;
  const events = useEventsQuery().data;
  const amenities = useAmenitiesQuery().data;
  const programmes = useProgrammesQuery().data;
  const arrivalOptions = useDestinationQuery().data?.arrivalOptions;
  const articles = useArticlesQuery().data;

  return useMemo(() => {
    const catalogue = {
      venues: venues ?? [],
      events: events ?? [],
      amenities: amenities ?? [],
      programmes: programmes ?? [],
      arrivalOptions: arrivalOptions ?? [],
      articles: articles ?? [],
    };
    return createSearch(listSearchEntries(catalogue, i18n, locale));
  }, [venues, events, amenities, programmes, arrivalOptions, articles, i18n, locale]);
}
