import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { Platform } from "react-native";
import MapView, { type MapPressEvent, type MapViewProps, type Region } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { radii } from "@/ui/tokens";
import type { MapCanvasProps } from "../MapCanvas";
import { toRegion } from "./mapConversions";
import { NativeMapMarker } from "./NativeMapMarker";
import { createGroundPolygon, renderLineLayer, renderPolygonLayer } from "./NativeMapShapes";
import { useInsertionOrder } from "./useInsertionOrder";

const CAMERA_ANIMATION_MS = 350;
/** Keeps the map provider's logo above the rounded top of a sheet. */
const ATTRIBUTION_PADDING = { top: 0, right: 0, bottom: radii.sheet, left: 0 };

const PLATFORM_PROPS = Platform.select<MapViewProps>({
  ios: { showsPointsOfInterests: false, cameraZoomRange: { maxCenterCoordinateDistance: 20_000 } },
  android: { mapType: "none", minZoomLevel: 13, moveOnMarkerPress: false, toolbarEnabled: false },
});

type NativeMapViewProps = MapCanvasProps & {
  initialRegion: Region;
  onRegionChange: (region: Region) => void;
};

export function NativeMapView({
  size,
  camera,
  polygons,
  lines,
  markers,
  interactive,
  initialRegion,
  onRegionChange,
  onPress,
}: NativeMapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(camera);
  const [mountRegion] = useState(initialRegion);
  const [isReady, setIsReady] = useState(false);
  const animationMs = useReducedMotion() || !interactive ? 0 : CAMERA_ANIMATION_MS;

  useEffect(() => {
    // Android drops a camera command that arrives before the map is ready.
    if (!isReady || camera === initialCamera) return;
    mapRef.current?.animateToRegion(toRegion(camera, size), animationMs);
  }, [isReady, camera, initialCamera, size, animationMs]);

  const polygonLayer = useMemo(
    () => renderPolygonLayer([createGroundPolygon(initialCamera.center), ...polygons]),
    [initialCamera, polygons],
  );
  // On Android, a child inserted before others overwrites the native entry at its index, and the
  // overwritten marker can then never be removed. New children must be appended.
  const children = useInsertionOrder([
    polygonLayer,
    renderLineLayer(lines, polygonLayer.key, polygons.length + 1),
    ...markers.map(marker => <NativeMapMarker key={marker.id} marker={marker} />),
  ]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== "marker-press") onPress?.();
  }

  return (
    <MapView
      {...PLATFORM_PROPS}
      ref={mapRef}
      testID="map-view"
      style={size}
      initialRegion={mountRegion}
      mapPadding={interactive ? ATTRIBUTION_PADDING : undefined}
      userInterfaceStyle="light"
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsBuildings={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={onRegionChange}
      onPress={handlePress}
    >
      {children}
    </MapView>
  );
}
