import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PoiPickerSheet } from "@/components/map/PoiPickerSheet";
import { PIN_PADDING, SiteMap } from "@/components/map/SiteMap";
import { useLocationProblem } from "@/components/map/useLocationProblem";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import { useSiteLocation } from "@/hooks/location";
import { useMapGraphQuery } from "@/hooks/map";
import { Notice } from "@/ui/components/Notice";
import { shadows, spacing } from "@/ui/tokens";
import { CategoryChips } from "./CategoryChips";
import { MapControls } from "./MapControls";
import { MapNotice } from "./MapNotice";
import { MapToolbar } from "./MapToolbar";
import { PinSheet } from "./PinSheet";
import { PointSummary } from "./PointSummary";
import { PoiSummary } from "./PoiSummary";
import { useMapContent } from "./useMapContent";
import { type MapParams, useMapSelection } from "./useMapSelection";

type MapExplorerProps = { params: MapParams | undefined; onBack?: () => void };

/** The approximate heights, in points, that the camera keeps its target clear of. */
const TOOLBAR_CLEARANCE = 130;
const SHEET_CLEARANCE = 240;
const CONTROLS_CLEARANCE = 70;

export function MapExplorer({ params, onBack }: MapExplorerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const mapQuery = useMapGraphQuery();
  const [selection, updateSelection] = useMapSelection(params);
  const [isSearching, setIsSearching] = useState(false);
  const { location, requestLocation } = useSiteLocation(true);
  const locationProblem = useLocationProblem(location, requestLocation);
  const { pins, lines, selectedPoi, focusPositions } = useMapContent(selection, location);

  const { category, point, cameraTarget } = selection;
  const hasSheet = Boolean(selectedPoi ?? point);
  const showsLocationProblem = cameraTarget === "location" && locationProblem;
  // On the tab, the tab bar takes the bottom inset.
  const bottomInset = onBack ? insets.bottom : 0;
  const padding = {
    top: insets.top + TOOLBAR_CLEARANCE,
    bottom: bottomInset + (hasSheet ? SHEET_CLEARANCE : CONTROLS_CLEARANCE),
    horizontal: PIN_PADDING.horizontal,
  };

  function clearSelection(): void {
    updateSelection({ cameraTarget: "none" });
  }

  function showLocation(): void {
    updateSelection({ cameraTarget: "location" });
    if (location.status !== "onSite") requestLocation();
  }

  return (
    <>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <MapToolbar onBack={onBack} onSearch={() => setIsSearching(true)} />
        <CategoryChips
          value={category}
          onChange={category => updateSelection({ category, cameraTarget: "allPins" })}
        />
        <StaleDataBanner query={mapQuery} style={styles.message} />
        {!hasSheet && !showsLocationProblem && <MapNotice style={styles.message} />}
        {showsLocationProblem && (
          <Notice
            {...locationProblem}
            tone="warning"
            message={t("map.location.hint")}
            style={styles.message}
          />
        )}
      </View>
      <SiteMap
        interactive
        pins={pins}
        lines={lines}
        focus={{
          key: String(selection.revision),
          positions: focusPositions,
          padding,
          keepsZoom: cameraTarget === "tappedPin",
        }}
        onPinPress={poiId => updateSelection({ poiId, cameraTarget: "tappedPin" })}
        onPress={clearSelection}
        style={StyleSheet.absoluteFill}
      />
      {!hasSheet && (
        <MapControls
          bottomInset={bottomInset}
          locationStatus={location.status}
          onShowAll={() => updateSelection({ cameraTarget: "allPins" })}
          onShowLocation={showLocation}
        />
      )}
      {hasSheet && isFocused && (
        <PinSheet
          bottomInset={bottomInset}
          onClose={clearSelection}
          onBack={onBack ?? clearSelection}
        >
          {selectedPoi && <PoiSummary poi={selectedPoi} onClose={clearSelection} />}
          {!selectedPoi && point && <PointSummary point={point} onClose={clearSelection} />}
        </PinSheet>
      )}
      {isSearching && (
        <PoiPickerSheet
          autoFocus
          title={t("map.search.title")}
          onClose={() => setIsSearching(false)}
          onSelect={poi => {
            setIsSearching(false);
            updateSelection({ poiId: poi.id, category: null, cameraTarget: "selection" });
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, pointerEvents: "box-none" },
  message: { ...shadows.control, marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
