import { Fragment, type ReactElement } from "react";
import { Polygon, Polyline } from "react-native-maps";
import type { Coordinates } from "@/domain/map/coordinates";
import { colors, mapColors } from "@/ui/tokens";
import { type MapLine, type MapPolygon, POLYGON_STROKE_WIDTH } from "../MapCanvas";
import { toLatLng } from "./mapConversions";
import { INSERTION_ORDER_STYLE } from "./useInsertionOrder";

// Apple Maps ignores zIndex: shapes stack in insertion order, and an updated one jumps to the top.
// Each layer is therefore keyed by its content, and replaced as a whole when that changes.

const GROUND_RADIUS_DEGREES = 0.5;

/** Hides the platform's own map, which Apple Maps can't turn off. */
export function createGroundPolygon({ lat, lon }: Coordinates): MapPolygon {
  const [south, north] = [lat - GROUND_RADIUS_DEGREES, lat + GROUND_RADIUS_DEGREES];
  const [west, east] = [lon - GROUND_RADIUS_DEGREES, lon + GROUND_RADIUS_DEGREES];
  return {
    id: "ground",
    fillColor: mapColors.land,
    outline: [
      { lat: south, lon: west },
      { lat: south, lon: east },
      { lat: north, lon: east },
      { lat: north, lon: west },
    ],
  };
}

function getChecksum(positions: Coordinates[]): number {
  return positions.reduce((sum, { lat, lon }, index) => sum + lat * (index + 1) + lon, 0);
}

export function renderPolygonLayer(polygons: MapPolygon[]): ReactElement {
  const checksum = getChecksum(
    polygons.flatMap(({ outline, holes = [] }) => outline.concat(...holes)),
  );
  const fillColors = polygons.map(polygon => polygon.fillColor);

  return (
    <Fragment key={[checksum, ...fillColors].join()}>
      {polygons.map(({ id, outline, holes, fillColor, strokeColor }, index) => (
        <Polygon
          key={id}
          coordinates={outline.map(toLatLng)}
          holes={holes?.map(hole => hole.map(toLatLng))}
          fillColor={fillColor}
          strokeColor={strokeColor ?? colors.transparent}
          strokeWidth={POLYGON_STROKE_WIDTH}
          zIndex={index}
          style={INSERTION_ORDER_STYLE}
        />
      ))}
    </Fragment>
  );
}

export function renderLineLayer(
  lines: MapLine[],
  polygonLayerKey: string | null,
  firstZIndex: number,
): ReactElement {
  const lineKeys = lines.map(line => [
    line.id,
    line.color,
    line.width,
    getChecksum(line.positions),
  ]);

  return (
    <Fragment key={["lines", polygonLayerKey, ...lineKeys].join()}>
      {lines.map(({ id, positions, color, width, dashPattern }, index) => (
        <Polyline
          key={id}
          coordinates={positions.map(toLatLng)}
          strokeColor={color}
          strokeWidth={width}
          lineDashPattern={dashPattern}
          lineCap="round"
          lineJoin="round"
          zIndex={firstZIndex + index}
          style={INSERTION_ORDER_STYLE}
        />
      ))}
    </Fragment>
  );
}
