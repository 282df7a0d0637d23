import LocateFixed from "lucide-react-native/icons/locate-fixed";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type { Poi } from "@/domain/map/poi";
import { describePoi } from "@/domain/map/poiLabels";
import { createPoiSearch } from "@/domain/map/poiSearch";
import { usePois } from "@/hooks/map";
import { EmptyState } from "@/ui/components/EmptyState";
import { ListRow } from "@/ui/components/ListRow";
import { SearchField } from "@/ui/components/SearchField";
import { Sheet } from "@/ui/components/Sheet";
import { spacing } from "@/ui/tokens";
import { getPoiStyle } from "../poiStyles";

/** The sheet's list is not virtualised. Typing narrows it, so every POI stays within reach. */
const MAX_ROW_COUNT = 120;

type PoiPickerProps = {
  autoFocus?: boolean;
  onSelect: (poi: Poi) => void;
  /** Adds a "My location" row. */
  onSelectLocation?: () => void;
};

type PoiPickerSheetProps = PoiPickerProps & { title: string; onClose: () => void };

export function PoiPickerSheet({ title, onClose, ...props }: PoiPickerSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet visible title={title} closeLabel={t("common.close")} onClose={onClose}>
      <PoiPicker {...props} />
    </Sheet>
  );
}

function PoiPicker({ autoFocus, onSelect, onSelectLocation }: PoiPickerProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState("");
  const pois = usePois();
  const searchPois = useMemo(
    () =>
      createPoiSearch(pois, poi => {
        const synonyms = poi.type === "amenity" ? t(`amenities.keywords.${poi.kind}`) : "";
        return `${describePoi(poi, t)} ${synonyms}`;
      }),
    [pois, t],
  );
  const results = searchPois(query).slice(0, MAX_ROW_COUNT);

  // The minimum height keeps the sheet, and the field in it, still while the results shrink.
  return (
    <View style={{ minHeight: height }}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t("map.search.placeholder")}
        clearLabel={t("map.search.clear")}
        autoFocus={autoFocus}
        style={{ marginBottom: spacing.sm }}
      />
      {onSelectLocation && query === "" && (
        <ListRow
          icon={LocateFixed}
          title={t("map.myLocation")}
          trailing={null}
          onPress={onSelectLocation}
        />
      )}
      {results.map(poi => (
        <ListRow
          key={poi.id}
          icon={getPoiStyle(poi).icon}
          iconColor={getPoiStyle(poi).color}
          title={poi.name}
          subtitle={describePoi(poi, t)}
          trailing={null}
          onPress={() => onSelect(poi)}
        />
      ))}
      {results.length === 0 && (
        <EmptyState
          icon={SearchX}
          title={t("map.search.emptyTitle")}
          message={t("map.search.emptyMessage")}
          style={{ flexGrow: 0, paddingVertical: spacing.xxl }}
        />
      )}
    </View>
  );
}
