import type { MapEdge, MapNode } from "@meltem/api-client";
import { getDistance } from "geolib";
import { aStar } from "ngraph.path";
import { isEdgeUsable, listLinks, type RouteConstraints, type RoutingGraph } from "./graph";

const WALKING_METERS_PER_MINUTE = 75;
/** geolib's spherical distance exceeds WGS 84 edge lengths by up to 0.7%; A* must not overestimate. */
const HEURISTIC_FACTOR = 0.99;

/** An edge in the direction of travel. */
export interface RouteSegment {
  edge: MapEdge;
  from: MapNode;
  to: MapNode;
  startsAtJunction: boolean;
}

export interface Route {
  nodes: MapNode[];
  /** Empty if the route starts and ends at the same node. */
  segments: RouteSegment[];
  meters: number;
}

export function getWalkingMinutes(meters: number): number {
  return Math.ceil(meters / WALKING_METERS_PER_MINUTE);
}

/** Rounded to centimetres, so that floating-point error never adds a walking minute. */
function sumMeters(segments: RouteSegment[]): number {
  return Math.round(segments.reduce((sum, { edge }) => sum + edge.meters, 0) * 100) / 100;
}

function listSegments(
  graph: RoutingGraph,
  nodes: MapNode[],
  constraints: RouteConstraints,
): RouteSegment[] {
  return nodes.flatMap((from, index) => {
    const to = nodes[index + 1];
    if (!to) return [];
    const links = listLinks(graph, from.id);
    const edge = links
      .map(link => link.data)
      .filter(edge => (edge.from === to.id || edge.to === to.id) && isEdgeUsable(edge, constraints))
      .reduce((shortest, edge) => (edge.meters < shortest.meters ? edge : shortest));
    return { edge, from, to, startsAtJunction: links.length > 2 };
  });
}

/** The shortest route, or null if `constraints` leave none or a node is not in `graph`. */
export function findRoute(
  graph: RoutingGraph,
  fromNodeId: string | null,
  toNodeId: string | null,
  constraints: RouteConstraints,
): Route | null {
  if (fromNodeId === null || toNodeId === null) return null;
  if (!graph.hasNode(fromNodeId) || !graph.hasNode(toNodeId)) return null;

  const nodes = aStar(graph, {
    distance: (_from, _to, link) => link.data.meters,
    heuristic: (from, to) => getDistance(from.data, to.data, 0.01) * HEURISTIC_FACTOR,
    blocked: (_from, _to, link) => !isEdgeUsable(link.data, constraints),
  })
    .find(fromNodeId, toNodeId)
    .map(node => node.data)
    .reverse();
  // If only blocked edges lead to the target, ngraph.path returns the target alone.
  if (nodes[0]?.id !== fromNodeId) return null;

  const segments = listSegments(graph, nodes, constraints);
  return { nodes, segments, meters: sumMeters(segments) };
}
