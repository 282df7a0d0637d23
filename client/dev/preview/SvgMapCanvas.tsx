import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { getScreenPoint } from "@/domain/map/camera";
import { type Coordinates, type Point, projectPosition } from "@/domain/map/coordinates";
import { type MapCanvasProps, type MapMarker, POLYGON_STROKE_WIDTH } from "@/services/MapCanvas";
import { Touchable } from "@/ui/components/Touchable";
import { useCameraGestures } from "./useCameraGestures";

function toPathData(positions: Coordinates[], toPoint: (position: Coordinates) => Point): string {
  return `M${positions
    .map(toPoint)
    .map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`)
    .join("L")}`;
}

/** Stands in for react-native-maps, which has no browser build. */
export function SvgMapCanvas(props: MapCanvasProps): ReactElement {
  const { size, polygons, lines, markers } = props;
  const { camera, handlers } = useCameraGestures(props);
  const [origin] = useState(camera.center);

  function toScreenPoint(position: Coordinates): Point {
    return getScreenPoint(position, camera, size);
  }

  // In metres from `origin`, so that panning and zooming change one transform only.
  const polygonPaths = useMemo(
    () =>
      polygons.map(({ id, outline, holes = [], fillColor, strokeColor }) => (
        <Path
          key={id}
          d={[outline, ...holes]
            .map(ring => `${toPathData(ring, position => projectPosition(position, origin))}Z`)
            .join("")}
          fill={fillColor}
          fillRule="evenodd"
          stroke={strokeColor}
          strokeWidth={POLYGON_STROKE_WIDTH}
          vectorEffect="non-scaling-stroke"
        />
      )),
    [polygons, origin],
  );
  const originPoint = toScreenPoint(origin);

  return (
    <div
      {...handlers}
      style={{
        ...size,
        position: "relative",
        overflow: "clip",
        touchAction: "none",
        userSelect: "none",
      }}
    >
      <Svg aria-hidden {...size}>
        <G
          transform={`translate(${originPoint.x} ${originPoint.y}) scale(${1 / camera.metersPerPoint})`}
        >
          {polygonPaths}
        </G>
        {lines.map(({ id, positions, color, width, dashPattern }) => (
          <Path
            key={id}
            d={toPathData(positions, toScreenPoint)}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeDasharray={dashPattern}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {markers.map(marker => (
        <SvgMapMarker key={marker.id} marker={marker} point={toScreenPoint(marker.position)} />
      ))}
    </div>
  );
}

function SvgMapMarker({ marker, point }: { marker: MapMarker; point: Point }): ReactElement {
  const { size, anchorY, zIndex, content, action } = marker;
  const style = [
    styles.marker,
    size,
    { zIndex, left: point.x - size.width / 2, top: point.y - anchorY },
  ];

  if (!action) return <View style={[style, styles.inert]}>{content}</View>;
  return (
    <Touchable aria-label={action.label} onPress={action.onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute" },
  inert: { pointerEvents: "none" },
});
