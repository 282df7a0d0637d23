import MapPinIcon from "lucide-react-native/icons/map-pin";
import { useMemo } from "react";
import { createLocationPin, createPoiPin, type MapPin } from "@/components/map/pins";
import { useClosureOverlay } from "@/components/map/useClosureOverlay";
import { listCentralPositions } from "@/domain/map/camera";
import type { Coordinates } from "@/domain/map/coordinates";
import type { SiteLocation } from "@/domain/map/location";
import { getPoiCategory, type Poi } from "@/domain/map/poi";
import { usePois } from "@/hooks/map";
import type { MapLine } from "@/services/MapCanvas";
import type { CameraTarget, LabelledPoint, MapSelection } from "./useMapSelection";

/** The map opens on its busiest part, since outlying pins would shrink the rest to dots. */
const CENTRAL_PIN_FRACTION = 0.5;

interface MapContent {
  pins: MapPin[];
  lines: MapLine[];
  selectedPoi: Poi | undefined;
  focusPositions: Coordinates[];
}

function createPointPin(point: LabelledPoint): MapPin {
  return {
    id: "point",
    position: point,
    variant: "highlighted",
    color: "discover",
    icon: MapPinIcon,
    label: point.label,
  };
}

export function useMapContent(
  { category, poiId, point, cameraTarget }: MapSelection,
  location: SiteLocation,
): MapContent {
  const pois = usePois();
  const closureOverlay = useClosureOverlay();
  const selectedPoi = pois.find(poi => poi.id === poiId);
  const filteredPois = useMemo(
    () => pois.filter(poi => category === null || getPoiCategory(poi) === category),
    [pois, category],
  );

  const pins = useMemo(
    () => [
      ...(selectedPoi ? [createPoiPin(selectedPoi, "highlighted")] : []),
      ...(point ? [createPointPin(point)] : []),
      ...(location.status === "onSite" ? [createLocationPin(location.position)] : []),
      ...closureOverlay.pins,
      ...filteredPois.filter(poi => poi !== selectedPoi).map(poi => createPoiPin(poi)),
    ],
    [selectedPoi, point, location, closureOverlay, filteredPois],
  );

  const centralPositions = useMemo(() => listCentralPositions(pois, CENTRAL_PIN_FRACTION), [pois]);
  const selectedPois = selectedPoi ? [selectedPoi] : [];
  const positionsByTarget: Record<CameraTarget, Coordinates[]> = {
    siteCenter: centralPositions,
    allPins: filteredPois,
    // A point may lie beyond the base map, where only the site beside it gives any orientation.
    selection: point ? [point, ...pois] : selectedPois,
    tappedPin: selectedPois,
    location: location.status === "onSite" ? [location.position] : [],
    none: [],
  };

  return {
    pins,
    lines: closureOverlay.lines,
    selectedPoi,
    focusPositions: positionsByTarget[cameraTarget],
  };
}
