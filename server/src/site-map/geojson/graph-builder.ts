import { createHash } from "node:crypto";
import { getPreciseDistance } from "geolib";
import type { Position, SiteEdge, SiteGraph, SiteNode } from "../site-map.types.js";

/** 48 bits: among 10,000 ids, the probability of a collision is about 1 in 5 million. */
const ID_LENGTH = 8;
const DISTANCE_DECIMALS = 2;
/** The nominal height of one level, which gives a vertical lift its length. */
const LEVEL_HEIGHT_METERS = 5;

export type EdgeAttributes = Pick<SiteEdge, "kind" | "stepFree" | "name" | "instruction">;

/** Ids depend only on position and level, so an unchanged segment keeps its id across imports. */
function createId(key: string): string {
  return createHash("sha256").update(key).digest("base64url").slice(0, ID_LENGTH);
}

function getEdgeMeters(from: SiteNode, to: SiteNode, { kind }: EdgeAttributes): number {
  const horizontalMeters = getPreciseDistance(from, to, 10 ** -DISTANCE_DECIMALS);
  const verticalMeters =
    kind === "lift" ? Math.abs(from.level - to.level) * LEVEL_HEIGHT_METERS : 0;
  return Number(Math.max(horizontalMeters, verticalMeters).toFixed(DISTANCE_DECIMALS));
}

/** Collects one node per position and level, and one edge per pair of nodes. */
export class GraphBuilder {
  private readonly nodesByPosition = new Map<string, SiteNode[]>();
  private readonly edgesById = new Map<string, SiteEdge>();

  /** Returns the existing nodes at `position` on `levels`, or on any level if `levels` is empty. */
  findNodes(position: Position, levels: number[]): SiteNode[] {
    const nodes = this.nodesByPosition.get(position.join()) ?? [];
    return nodes.filter(node => levels.length === 0 || levels.includes(node.level));
  }

  getOrCreateNode(position: Position, level: number): SiteNode {
    const [existingNode] = this.findNodes(position, [level]);
    if (existingNode) return existingNode;

    const [lon, lat] = position;
    const node = { id: createId(`${lon},${lat},${level}`), lat, lon, level, stepFree: true };
    this.nodesByPosition.set(position.join(), [...this.findNodes(position, []), node]);
    return node;
  }

  /** Adds an edge between each pair of consecutive, distinct nodes. */
  connectNodes(nodes: SiteNode[], attributes: EdgeAttributes): void {
    for (const [index, to] of nodes.entries()) {
      const from = nodes[index - 1];
      if (from && from !== to) this.addEdge(from, to, attributes);
    }
  }

  getGraph(): SiteGraph {
    const edges = [...this.edgesById.values()];
    // A line whose positions are all equal leaves a node without an edge.
    const connectedIds = new Set(edges.flatMap(edge => [edge.from, edge.to]));
    const nodes = [...this.nodesByPosition.values()]
      .flat()
      .filter(node => connectedIds.has(node.id));
    return { nodes, edges };
  }

  private addEdge(from: SiteNode, to: SiteNode, attributes: EdgeAttributes): void {
    const id = createId([from.id, to.id].toSorted().join());
    // Where lines overlap, a step-free one must not hide stairs on the same segment.
    if (this.edgesById.get(id)?.stepFree === false) return;
    const meters = getEdgeMeters(from, to, attributes);
    this.edgesById.set(id, { id, from: from.id, to: to.id, meters, ...attributes });
  }
}
