import type { MapEdge, MapEdgeKind, MapNode } from "@meltem/api-client";
import { getRhumbLineBearing } from "geolib";
import { listLinks, type RoutingGraph } from "../routing/graph";
import { getBearingChange } from "./coordinates";

/** Keeps a line from curling onto itself, which would leave a hole in its outline. */
const MAX_BEARING_CHANGE_DEGREES = 45;

export interface PathLine {
  kind: MapEdgeKind;
  nodes: MapNode[];
}

export function listEdgeNodes(graph: RoutingGraph, edge: MapEdge): MapNode[] {
  return [edge.from, edge.to].flatMap(nodeId => graph.getNode(nodeId)?.data ?? []);
}

/** Joins edges into roughly straight lines, since a native map needs one view for each shape. */
export function listPathLines(graph: RoutingGraph): PathLine[] {
  const visitedEdgeIds = new Set<string>();

  function traceLine(node: MapNode, bearing: number, kind: MapEdgeKind): MapNode[] {
    for (const { data: edge } of listLinks(graph, node.id)) {
      if (edge.kind !== kind || visitedEdgeIds.has(edge.id)) continue;
      const nextNode = listEdgeNodes(graph, edge).find(({ id }) => id !== node.id) ?? node;
      const change = getBearingChange(bearing, getRhumbLineBearing(node, nextNode));
      if (Math.abs(change) > MAX_BEARING_CHANGE_DEGREES) continue;
      visitedEdgeIds.add(edge.id);
      return [node, ...traceLine(nextNode, bearing, kind)];
    }
    return [node];
  }

  const lines: PathLine[] = [];
  graph.forEachLink(({ data: edge }) => {
    const [from, to] = listEdgeNodes(graph, edge);
    if (!from || !to || visitedEdgeIds.has(edge.id)) return;
    visitedEdgeIds.add(edge.id);
    const head = traceLine(from, getRhumbLineBearing(to, from), edge.kind).reverse();
    const tail = traceLine(to, getRhumbLineBearing(from, to), edge.kind);
    lines.push({ kind: edge.kind, nodes: [...head, ...tail] });
  });
  return lines;
}
