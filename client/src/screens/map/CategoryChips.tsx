import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SECTION_ICONS } from "@/components/categoryIcons";
import { getPoiCategory, POI_CATEGORIES, type PoiCategory } from "@/domain/map/poi";
import { usePois } from "@/hooks/map";
import { Chip } from "@/ui/components/Chip";
import { ChipRow } from "@/ui/components/ChipRow";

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
          icon={category === "amenities" ? Info : SECTION_ICONS[category]}
          iconColor={category === "amenities" ? "accent" : category}
          selected={value === category}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
