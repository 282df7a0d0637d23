import type { Venue } from "@meltem/api-client";
import { zCuisine, zMeal, zVenueFeature } from "@meltem/api-client/zod-app";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { VENUE_FEATURE_ICONS } from "@/components/categoryIcons";
import { MultiFilterChip } from "@/components/filters/MultiFilterChip";
import { VENUE_TYPE_STYLES } from "@/components/poiStyles";
import { DINING_TYPES, type VenueFilters } from "@/domain/venues/venueFilters";
import { Chip } from "@/ui/components/Chip";

type DineFilterChipsProps = {
  /** Unfiltered. Only their cuisines and categories are offered. */
  venues: Venue[];
  filters: VenueFilters;
  resultCount: number;
  onChange(changes: Partial<VenueFilters>): void;
};

export function DineFilterChips({
  venues,
  filters,
  resultCount,
  onChange,
}: DineFilterChipsProps): ReactElement {
  const { t } = useTranslation();

  const cuisineOptions = zCuisine.options
    .filter(cuisine => venues.some(venue => venue.cuisine.includes(cuisine)))
    .map(value => ({ value, label: t(`catalogue.cuisines.${value}`) }));
  const mealOptions = zMeal.options.map(value => ({ value, label: t(`catalogue.meals.${value}`) }));
  const typeOptions = DINING_TYPES.map(value => ({
    value,
    label: t(`catalogue.venueTypes.${value}`),
    icon: VENUE_TYPE_STYLES[value].icon,
  }));
  const categoryOptions = [...new Set(venues.flatMap(venue => venue.category))].map(value => ({
    value,
    label: t(`catalogue.venueCategories.${value}`),
  }));
  const featureOptions = zVenueFeature.options.map(value => ({
    value,
    label: t(`catalogue.features.${value}`),
    icon: VENUE_FEATURE_ICONS[value],
  }));

  return (
    <>
      <MultiFilterChip
        title={t("explore.dine.cuisine")}
        options={cuisineOptions}
        values={filters.cuisines}
        resultCount={resultCount}
        onChange={cuisines => onChange({ cuisines })}
      />
      <MultiFilterChip
        title={t("explore.dine.meal")}
        options={mealOptions}
        values={filters.meals}
        resultCount={resultCount}
        onChange={meals => onChange({ meals })}
      />
      <Chip
        label={t("venue.status.open")}
        selected={filters.openNow}
        onPress={() => onChange({ openNow: !filters.openNow })}
      />
      <MultiFilterChip
        title={t("explore.dine.type")}
        options={typeOptions}
        values={filters.types}
        resultCount={resultCount}
        onChange={types => onChange({ types })}
      />
      <MultiFilterChip
        title={t("explore.dine.category")}
        options={categoryOptions}
        values={filters.categories}
        resultCount={resultCount}
        onChange={categories => onChange({ categories })}
      />
      <MultiFilterChip
        title={t("explore.dine.features")}
        options={featureOptions}
        values={filters.features}
        resultCount={resultCount}
        onChange={features => onChange({ features })}
      />
    </>
  );
}
