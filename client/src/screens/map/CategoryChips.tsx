import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type PoiStyle, VENUE_TYPE_STYLES } from "@/components/poiStyles";
import { getPoiCategory, POI_CATEGORIES, type PoiCategory } from "@/domain/map/poi";
import { usePois } from "@/hooks/usePois";
import { Chip } from "@/ui/components/Chip";
import { ChipRow } from "@/ui/components/ChipRow";

const CATEGORY_STYLES: Record<PoiCategory, PoiStyle> = {
  dine: VENUE_TYPE_STYLES.restaurant,
  shop: VENUE_TYPE_STYLES.shop,
  amenities: { icon: Info, color: "accent" },
  stay: VENUE_TYPE_STYLES.hotel,
  family: VENUE_TYPE_STYLES.family,
  events: VENUE_TYPE_STYLES.attraction,
  discover: VENUE_TYPE_STYLES.boat,
  living: VENUE_TYPE_STYLES.residence,
};

type CategoryChipsProps = {
  value: PoiCategory | null;
  onChange: (category: PoiCategory | null) => void;
};

/** Offers only the categories that have a pin, so no choice empties the map. */
export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  const usedCategories = new Set(usePois().map(getPoiCategory));

  return (
    <ChipRow>
      <Chip
        role="radio"
        variant="floating"
        label={t("map.categories.all")}
        selected={value === null}
        onPress={() => onChange(null)}
      />
      {POI_CATEGORIES.filter(category => usedCategories.has(category)).map(category => (
        <Chip
          key={category}
          role="radio"
          variant="floating"
          label={t(`map.categories.${category}`)}
          icon={CATEGORY_STYLES[category].icon}
          iconColor={CATEGORY_STYLES[category].color}
          selected={value === category}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
