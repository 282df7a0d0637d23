import type { MapAreaKind } from "@meltem/api-client";
import { memo, type ReactElement } from "react";
import {
  isOnLevel,
  type ProjectedEdge,
  type ProjectedMap,
  toEdgePathData,
} from "@/domain/map/projectedMap";

const AREA_COLORS: Record<MapAreaKind, string> = {
  land: "#F6F1E7",
  water: "#A9D8EA",
  beach: "#F9EBC3",
  garden: "#D3E8C6",
  wood: "#BBDBAB",
  pitch: "#B5DBC0",
  plaza: "#F1EADB",
  parking: "#E3E3E4",
  boat: "#FFFFFF",
  pier: "#E9DFC9",
  building: "#E9E1D2",
};
const OUTLINE_COLOR = "#D9CFBB";
const STAIRS_COLOR = "#C4B9A3";
const OUTLINE_WIDTH_METERS = 0.5;
const PATH_WIDTH_METERS = 4.5;
const ROAD_WIDTH_METERS = 8;

interface BaseLayerProps {
  map: ProjectedMap;
  /** The paths of other levels are faded. */
  level: number | null;
}

/** Drawn in metres, so that panning and zooming do not render it again. */
export const BaseLayer = memo(function BaseLayer({ map, level }: BaseLayerProps): ReactElement {
  return (
    <>
      {map.areas.map(({ id, kind, pathData }) => (
        <path
          key={id}
          d={pathData}
          fill={AREA_COLORS[kind]}
          fillRule="evenodd"
          stroke={kind === "building" ? OUTLINE_COLOR : undefined}
          strokeWidth={OUTLINE_WIDTH_METERS}
        />
      ))}
      <PathNetwork edges={map.edges.filter(edge => !isOnLevel(edge, level))} opacity={0.35} />
      <PathNetwork edges={map.edges.filter(edge => isOnLevel(edge, level))} opacity={1} />
    </>
  );
});

function PathNetwork({
  edges,
  opacity,
}: {
  edges: ProjectedEdge[];
  opacity: number;
}): ReactElement {
  const roads = toEdgePathData(edges.filter(edge => edge.kind === "road"));
  const paths = toEdgePathData(edges.filter(edge => edge.kind !== "road"));
  const stairs = toEdgePathData(edges.filter(edge => edge.kind === "stairs"));
  return (
    <g fill="none" opacity={opacity}>
      <path
        d={roads}
        stroke={OUTLINE_COLOR}
        strokeWidth={ROAD_WIDTH_METERS + 2 * OUTLINE_WIDTH_METERS}
      />
      <path
        d={paths}
        stroke={OUTLINE_COLOR}
        strokeWidth={PATH_WIDTH_METERS + 2 * OUTLINE_WIDTH_METERS}
      />
      <path d={roads} stroke="white" strokeWidth={ROAD_WIDTH_METERS} />
      <path d={paths} stroke="white" strokeWidth={PATH_WIDTH_METERS} />
      <path
        d={stairs}
        stroke={STAIRS_COLOR}
        strokeWidth={PATH_WIDTH_METERS}
        strokeDasharray={1}
        strokeLinecap="butt"
      />
    </g>
  );
}
