import type { SiteGraph, SiteNode } from "../site-map.types.js";
import { getPlanarOffset } from "./planar-offset.js";

const MATCH_TOLERANCE_METERS = 1;

interface Segment {
  edgeId: string;
  from: SiteNode;
  to: SiteNode;
  levelsKey: string;
}

function listSegments({ nodes, edges }: SiteGraph): Segment[] {
  const nodesById = new Map(nodes.map(node => [node.id, node]));
  return edges.flatMap(edge => {
    const from = nodesById.get(edge.from);
    const to = nodesById.get(edge.to);
    if (!from || !to) return [];
    return { edgeId: edge.id, from, to, levelsKey: [from.level, to.level].toSorted().join() };
  });
}

function isOnSegment(node: SiteNode, { from, to }: Segment): boolean {
  const end = getPlanarOffset(from, to);
  const point = getPlanarOffset(from, node);
  // Zero for a vertical lift.
  const squaredLength = end.x ** 2 + end.y ** 2;
  const projection = squaredLength === 0 ? 0 : (point.x * end.x + point.y * end.y) / squaredLength;
  const fraction = Math.min(Math.max(projection, 0), 1);
  const distanceMeters = Math.hypot(point.x - fraction * end.x, point.y - fraction * end.y);
  return distanceMeters <= MATCH_TOLERANCE_METERS;
}

function containsSegment(outer: Segment, inner: Segment): boolean {
  return (
    outer.levelsKey === inner.levelsKey &&
    isOnSegment(inner.from, outer) &&
    isOnSegment(inner.to, outer)
  );
}

/** Finds the edges of a new graph that run where an edge of the previous graph ran. */
export class EdgeMatcher {
  private readonly previousSegments: Map<string, Segment>;
  private readonly nextSegments: Segment[];
  private readonly nextEdgeIds: Set<string>;

  constructor(previousGraph: SiteGraph, nextGraph: SiteGraph) {
    this.previousSegments = new Map(
      listSegments(previousGraph).map(segment => [segment.edgeId, segment]),
    );
    this.nextSegments = listSegments(nextGraph);
    this.nextEdgeIds = new Set(nextGraph.edges.map(edge => edge.id));
  }

  /** Returns the same id, or the ids of the edges that it was split into, merged into or moved to. */
  findMatchingEdgeIds(previousEdgeId: string): string[] {
    if (this.nextEdgeIds.has(previousEdgeId)) return [previousEdgeId];
    const previous = this.previousSegments.get(previousEdgeId);
    if (!previous) return [];
    return this.nextSegments
      .filter(next => containsSegment(previous, next) || containsSegment(next, previous))
      .map(next => next.edgeId);
  }
}
