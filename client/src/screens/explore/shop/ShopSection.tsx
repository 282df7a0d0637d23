import type { Venue, VenueCategory } from "@meltem/api-client";
import { useAtom } from "jotai";
import Clock from "lucide-react-native/icons/clock";
import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinFacts } from "@/domain/joinFacts";
import { getIstanbulDate } from "@/domain/time";
import { hasOpeningHours } from "@/domain/venues/openingHours";
import { listPeriodLabels } from "@/domain/venues/openingLabels";
import { EMPTY_VENUE_FILTERS, filterVenues, hasActiveFilter } from "@/domain/venues/venueFilters";
import { useVenuesQuery } from "@/hooks/catalogue";
import { useNow } from "@/hooks/useNow";
import { shopFiltersAtom } from "@/state/venueFilters";
import { Chip } from "@/ui/components/Chip";
import { ChipRow } from "@/ui/components/ChipRow";
import { toggleItem } from "@/ui/toggleItem";
import { CardNote } from "../CardNote";
import { VenueList } from "../VenueList";

const SHOP_CATEGORIES: VenueCategory[] = ["fashion", "beauty", "home", "lifestyle"];

export function ShopSection(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const [filters, setFilters] = useAtom(shopFiltersAtom);
  const { data: venues = [] } = useVenuesQuery();
  const shops = filterVenues(venues, { ...filters, types: ["shop"] }, now);

  function toggleCategory(category: VenueCategory): void {
    setFilters({ ...filters, categories: toggleItem(filters.categories, category) });
  }

  function renderShopFacts(shop: Venue): ReactElement {
    const hours = listPeriodLabels(shop, getIstanbulDate(now), t).join(", ");
    return (
      <>
        {hasOpeningHours(shop) && (
          <CardNote icon={Clock} color="shop" text={joinFacts(t("common.today"), hours)} />
        )}
        {shop.news ? <CardNote icon={Megaphone} color="shop" text={shop.news} /> : null}
      </>
    );
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={t("venue.status.open")}
          selected={filters.openNow}
          onPress={() => setFilters({ ...filters, openNow: !filters.openNow })}
        />
        {SHOP_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={t(`catalogue.venueCategories.${category}`)}
            selected={filters.categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ChipRow>
      <VenueList
        section="shop"
        venues={shops}
        filterKey={JSON.stringify(filters)}
        onReset={hasActiveFilter(filters) ? () => setFilters(EMPTY_VENUE_FILTERS) : undefined}
        renderCardFooter={renderShopFacts}
      />
    </>
  );
}
