import type { Coordinates } from "../map/coordinates";
import type { SiteLocation } from "../map/location";
import type { Poi } from "../map/poi";
import { findNearestNode, type RouteConstraints, type RoutingGraph } from "./graph";

export interface RouteEndpoint {
  /** Null for the visitor's location. */
  poi: Poi | null;
  position: Coordinates;
  mapNodeId: string | null;
}

interface EndpointContext {
  pois: Poi[];
  location: SiteLocation;
  graph: RoutingGraph;
  constraints: RouteConstraints;
}

/** The POI with `poiId` or, without an id, the visitor's location. Null if that is not on the site. */
export function resolveEndpoint(
  poiId: string | undefined,
  { pois, location, graph, constraints }: EndpointContext,
): RouteEndpoint | null {
  if (poiId) {
    const poi = pois.find(({ id }) => id === poiId);
    return poi ? { poi, position: poi, mapNodeId: poi.mapNodeId } : null;
  }
  if (location.status !== "onSite") return null;
  const node = findNearestNode(graph, location.position, constraints);
  return { poi: null, position: location.position, mapNodeId: node?.id ?? null };
}
