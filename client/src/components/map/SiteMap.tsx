import { type ReactElement, useMemo, useState } from "react";
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import {
  type Camera,
  fitCamera,
  getScreenPoint,
  getVisibleBounds,
  intersectsBounds,
  type Padding,
  type Size,
} from "@/domain/map/camera";
import type { Coordinates } from "@/domain/map/coordinates";
import { useMapGraphQuery, useRoutingGraph } from "@/hooks/map";
import { useServices } from "@/hooks/useServices";
import type { MapLine, MapPolygon } from "@/services/MapCanvas";
import { mapColors } from "@/ui/tokens";
import { listBasePolygons } from "./basePolygons";
import { type MapPin, PIN_VARIANTS } from "./pins";
import { useMarkers } from "./useMarkers";

/** The closest that the camera goes by itself. */
const CLOSE_UP_METERS_PER_POINT = 0.42;
/** Room for a pin and its label at each edge. */
export const PIN_PADDING: Padding = { top: 44, bottom: 44, horizontal: 52 };
const MIN_PIN_EDGE_DISTANCE = 42;
const NO_LINES: MapLine[] = [];

interface MapFocus {
  /** The camera moves only when this changes, so that a data refresh never undoes a pan. */
  key: string;
  /** If empty, the camera stays where it is. */
  positions: Coordinates[];
  padding?: Padding;
  keepsZoom?: boolean;
}

type SiteMapProps = {
  /** In order of priority. */
  pins: MapPin[];
  lines?: MapLine[];
  focus: MapFocus;
  interactive?: boolean;
  onPinPress?: (pinId: string) => void;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** The destination's base map with pins and lines on it. `style` must give it a size. */
export function SiteMap({ style, ...props }: SiteMapProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports no size, which must not reset the camera.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  }

  return (
    <View
      testID="site-map"
      aria-hidden={!props.interactive}
      onLayout={handleLayout}
      style={[styles.map, !props.interactive && styles.inert, style]}
    >
      {size && props.pins.length > 0 && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({
  pins,
  lines = NO_LINES,
  focus,
  interactive = false,
  onPinPress,
  onPress,
  size,
}: SiteMapProps & { size: Size }): ReactElement {
  const { MapCanvas } = useServices();
  const { positions, padding = PIN_PADDING, keepsZoom } = focus;
  const [camera, setCamera] = useState(() =>
    fitCamera(
      positions.length > 0 ? positions : pins.map(pin => pin.position),
      size,
      padding,
      CLOSE_UP_METERS_PER_POINT,
    ),
  );
  const [metersPerPoint, setMetersPerPoint] = useState(camera.metersPerPoint);

  const cameraKey = [focus.key, size.width, size.height].join();
  const [appliedCameraKey, setAppliedCameraKey] = useState(cameraKey);
  if (cameraKey !== appliedCameraKey && positions.length > 0) {
    setAppliedCameraKey(cameraKey);
    setCamera(
      fitCamera(positions, size, padding, keepsZoom ? metersPerPoint : CLOSE_UP_METERS_PER_POINT),
    );
  }

  const polygons = useBasePolygons(interactive ? null : camera, size);
  const visiblePins = useMemo(
    () => (interactive ? pins : pins.filter(pin => isPinInView(pin, camera, size))),
    [interactive, pins, camera, size],
  );
  const markers = useMarkers(visiblePins, lines, metersPerPoint, onPinPress);

  return (
    <MapCanvas
      size={size}
      camera={camera}
      polygons={polygons}
      lines={lines}
      markers={markers}
      interactive={interactive}
      onScaleChange={setMetersPerPoint}
      onPress={onPress}
    />
  );
}

/** With a `fixedCamera`, only the polygons in view: each one is a native view. */
function useBasePolygons(fixedCamera: Camera | null, size: Size): MapPolygon[] {
  const areas = useMapGraphQuery().data?.areas;
  const graph = useRoutingGraph();

  return useMemo(() => {
    const polygons = listBasePolygons(areas ?? [], graph);
    if (!fixedCamera) return polygons;
    const bounds = getVisibleBounds(fixedCamera, size);
    return polygons.filter(polygon => intersectsBounds(polygon.outline, bounds));
  }, [areas, graph, fixedCamera, size]);
}

/** On a map that can't be panned, an optional pin is left out where an edge would cut it. */
function isPinInView(pin: MapPin, camera: Camera, size: Size): boolean {
  if (PIN_VARIANTS[pin.variant].isRequired) return true;
  const { x, y } = getScreenPoint(pin.position, camera, size);
  return Math.min(x, y, size.width - x, size.height - y) >= MIN_PIN_EDGE_DISTANCE;
}

const styles = StyleSheet.create({
  map: { overflow: "hidden", backgroundColor: mapColors.land },
  inert: { pointerEvents: "none" },
});
