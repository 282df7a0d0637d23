import { getDistance } from "geolib";
import type { MapLocation, SiteNode } from "../site-map.types.js";

interface NearestNode {
  nodeId: string;
  distanceMeters: number;
}

const ACCURACY_METERS = 0.01;

/** Returns null if no node is on the level of `location`. */
export function findNearestNode(nodes: SiteNode[], location: MapLocation): NearestNode | null {
  let nearest: NearestNode | null = null;
  for (const node of nodes.filter(({ level }) => level === location.level)) {
    const distanceMeters = getDistance(location, node, ACCURACY_METERS);
    if (nearest === null || distanceMeters < nearest.distanceMeters) {
      nearest = { nodeId: node.id, distanceMeters };
    }
  }
  return nearest;
}
