import type { MapAreaKind, MapEdge, MapGraph } from "@meltem/api-client";
import {
  type Bounds,
  createProjection,
  getBounds,
  getDistance,
  type Point,
  type Projection,
} from "./geometry";

const SITE_PADDING_METERS = 25;
const SURROUNDINGS_PADDING_METERS = 500;

interface ProjectedNode {
  point: Point;
  level: number;
}

export interface ProjectedEdge extends MapEdge {
  start: ProjectedNode;
  end: ProjectedNode;
}

export interface ProjectedMap extends Projection {
  nodes: ProjectedNode[];
  edges: ProjectedEdge[];
  areas: { id: string; kind: MapAreaKind; pathData: string }[];
  /** Around the footpaths, since an access road may run far from the site. */
  siteBounds: Bounds;
  /** The limit of panning. */
  outerBounds: Bounds;
}

/** Returns null before the first import. */
export function projectMap(graph: MapGraph): ProjectedMap | null {
  const [origin] = graph.nodes;
  if (!origin) return null;

  const projection = createProjection(origin);
  const nodesById = new Map(
    graph.nodes.map(node => [node.id, { point: projection.toPoint(node), level: node.level }]),
  );
  const edges = graph.edges.flatMap(edge => {
    const [start, end] = [nodesById.get(edge.from), nodesById.get(edge.to)];
    return start && end ? [{ ...edge, start, end }] : [];
  });
  const areas = graph.areas.map(({ id, kind, rings }) => ({
    id,
    kind,
    pathData: rings.map(ring => toRingPathData(ring, projection)).join(""),
  }));
  const footpaths = edges.filter(edge => edge.kind !== "road");
  return {
    ...projection,
    nodes: [...nodesById.values()],
    edges,
    areas,
    siteBounds: getEdgeBounds(footpaths.length > 0 ? footpaths : edges, SITE_PADDING_METERS),
    outerBounds: getEdgeBounds(edges, SURROUNDINGS_PADDING_METERS),
  };
}

export function toEdgePathData(edges: ProjectedEdge[]): string {
  return edges.map(({ start, end }) => `M${start.point}L${end.point}`).join("");
}

/** A null `level` stands for every level. */
export function isOnLevel({ start, end }: ProjectedEdge, level: number | null): boolean {
  return level === null || start.level === level || end.level === level;
}

/** Infinity if `level` has no node. */
export function getNearestNodeDistance(map: ProjectedMap, point: Point, level: number): number {
  return map.nodes
    .filter(node => node.level === level)
    .reduce((minDistance, node) => Math.min(minDistance, getDistance(point, node.point)), Infinity);
}

function toRingPathData(ring: number[][], { toPoint }: Projection): string {
  return `M${ring.map(([lon = 0, lat = 0]) => toPoint({ lat, lon })).join("L")}Z`;
}

function getEdgeBounds(edges: ProjectedEdge[], paddingMeters: number): Bounds {
  const points = edges.flatMap(({ start, end }) => [start.point, end.point]);
  return getBounds(points, paddingMeters);
}
