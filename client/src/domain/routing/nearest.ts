import type { Amenity } from "@meltem/api-client";
import type { RouteConstraints, RoutingGraph } from "./graph";
import { findRoute } from "./route";

interface AmenityDistance {
  amenity: Amenity;
  /** Null if there is no route. */
  meters: number | null;
}

/** Nearest first; amenities without a route come last. */
export function sortByWalkingDistance(
  graph: RoutingGraph,
  fromNodeId: string,
  amenities: Amenity[],
  constraints: RouteConstraints,
): AmenityDistance[] {
  return amenities
    .map(amenity => ({
      amenity,
      meters: findRoute(graph, fromNodeId, amenity.mapNodeId, constraints)?.meters ?? null,
    }))
    .sort((a, b) => (a.meters ?? Number.MAX_VALUE) - (b.meters ?? Number.MAX_VALUE));
}
