import type { MapLocation, SiteNode } from "../site-map.types.js";
import { getPlanarOffset } from "./planar-offset.js";

/** Returns null if no node is on the level of `location`. */
export function findNearestNode(nodes: SiteNode[], location: MapLocation): SiteNode | null {
  let nearestNode: SiteNode | null = null;
  let minSquaredDistance = Infinity;
  for (const node of nodes.filter(({ level }) => level === location.level)) {
    const { x, y } = getPlanarOffset(location, node);
    const squaredDistance = x ** 2 + y ** 2;
    if (squaredDistance < minSquaredDistance) {
      nearestNode = node;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearestNode;
}
