import type { MapEdge, MapGraph, MapNode } from "@meltem/api-client";
import { getDistance } from "geolib";
import createGraph, { type Graph, type Link } from "ngraph.graph";
import type { Coordinates } from "../map/coordinates";

const DISTANCE_ACCURACY_METERS = 0.01;
const GPS_TOLERANCE_METERS = 10;

export type RoutingGraph = Graph<MapNode, MapEdge>;

export interface RouteConstraints {
  stepFree: boolean;
  closedEdgeIds: ReadonlySet<string>;
}

export function buildRoutingGraph({
  nodes,
  edges,
}: Pick<MapGraph, "nodes" | "edges">): RoutingGraph {
  // Stairs and a lift may join the same two nodes.
  const graph = createGraph<MapNode, MapEdge>({ multigraph: true });
  for (const node of nodes) graph.addNode(node.id, node);
  for (const edge of edges) {
    // An edge inherits the barriers at its ends, so a search needs to check edges only.
    const stepFree =
      edge.stepFree && [edge.from, edge.to].every(id => graph.getNode(id)?.data.stepFree);
    graph.addLink(edge.from, edge.to, { ...edge, stepFree });
  }
  return graph;
}

export function isEdgeUsable(edge: MapEdge, constraints: RouteConstraints): boolean {
  return (edge.stepFree || !constraints.stepFree) && !constraints.closedEdgeIds.has(edge.id);
}

export function listLinks(graph: RoutingGraph, nodeId: string): Link<MapEdge>[] {
  return [...(graph.getLinks(nodeId) ?? [])];
}

/**
 * Searches every level, since a GPS position has none. A node with a usable edge is preferred, but
 * only within GPS error: any further, and the route would skip stairs that the visitor must take.
 */
export function findNearestNode(
  graph: RoutingGraph,
  position: Coordinates,
  constraints: RouteConstraints,
): MapNode | null {
  let nearestNode: MapNode | null = null;
  let minMeters = Infinity;
  graph.forEachNode(({ data: node }) => {
    const meters = getDistance(position, node, DISTANCE_ACCURACY_METERS);
    if (meters >= minMeters) return;
    const isUsable = listLinks(graph, node.id).some(link => isEdgeUsable(link.data, constraints));
    const weightedMeters = isUsable ? meters : meters + GPS_TOLERANCE_METERS;
    if (weightedMeters >= minMeters) return;
    nearestNode = node;
    minMeters = weightedMeters;
  });
  return nearestNode;
}
