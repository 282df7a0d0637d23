import type { MapArea } from "@meltem/api-client";
import type { Coordinates } from "@/domain/map/coordinates";
import { createOutline, listCrossLines } from "@/domain/map/outlines";
import { listPathLines, type PathLine } from "@/domain/map/pathLines";
import type { RoutingGraph } from "@/domain/routing/graph";
import type { MapPolygon } from "@/services/MapCanvas";
import { mapColors } from "@/ui/tokens";

const PATH_WIDTH_METERS = 4.5;
const ROAD_WIDTH_METERS = 8;
const CASING_METERS = 0.45;
const TREAD_INTERVAL_METERS = 2.4;
const TREAD_DEPTH_METERS = 0.7;

function toAreaPolygon({ id, kind, rings }: MapArea): MapPolygon {
  const [outline = [], ...holes] = rings.map(ring => ring.map(([lon, lat]) => ({ lat, lon })));
  const strokeColor = kind === "building" ? mapColors.buildingOutline : undefined;
  return { id, outline, holes, fillColor: mapColors[kind], strokeColor };
}

function getWidthMeters({ kind }: PathLine): number {
  return kind === "road" ? ROAD_WIDTH_METERS : PATH_WIDTH_METERS;
}

function createLayer(color: keyof typeof mapColors, outlines: Coordinates[][]): MapPolygon[] {
  return outlines.map((outline, index) => ({
    id: `${color}-${index}`,
    outline,
    fillColor: mapColors[color],
  }));
}

/** Bottom first. Paths are polygons, not lines, so that they scale with the zoom without an update. */
export function listBasePolygons(areas: MapArea[], graph: RoutingGraph): MapPolygon[] {
  const lines = listPathLines(graph);
  const treads = lines
    .filter(line => line.kind === "stairs")
    .flatMap(line =>
      listCrossLines(line.nodes, PATH_WIDTH_METERS - TREAD_DEPTH_METERS, TREAD_INTERVAL_METERS),
    );

  return [
    ...areas.map(toAreaPolygon),
    ...createLayer(
      "pathCasing",
      lines.map(line => createOutline(line.nodes, getWidthMeters(line) + 2 * CASING_METERS)),
    ),
    ...createLayer(
      "path",
      lines.map(line => createOutline(line.nodes, getWidthMeters(line))),
    ),
    ...createLayer(
      "tread",
      treads.map(tread => createOutline(tread, TREAD_DEPTH_METERS)),
    ),
  ];
}
