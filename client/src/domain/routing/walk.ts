import type { Instant } from "../time";
import type { RouteConstraints, RoutingGraph } from "./graph";
import { findRoute, getWalkingMinutes, type Route } from "./route";

/** A venue or an amenity. */
interface WalkEndpoint {
  mapNodeId: string | null;
}

export type Walk =
  | { status: "found"; meters: number; minutes: number; stepFree: boolean; route: Route }
  | { status: "noRoute"; stepFree: boolean }
  /** The map has not loaded, or an endpoint is not on it. */
  | { status: "unknown" };

export type FindWalk = (from: WalkEndpoint, to: WalkEndpoint, departsAt: Instant) => Walk;

export function findWalk(
  graph: RoutingGraph,
  from: WalkEndpoint,
  to: WalkEndpoint,
  constraints: RouteConstraints,
): Walk {
  const isOnMap = [from, to].every(({ mapNodeId }) => mapNodeId && graph.hasNode(mapNodeId));
  if (!isOnMap) return { status: "unknown" };

  const { stepFree } = constraints;
  const route = findRoute(graph, from.mapNodeId, to.mapNodeId, constraints);
  if (!route) return { status: "noRoute", stepFree };
  const { meters } = route;
  return { status: "found", meters, minutes: getWalkingMinutes(meters), stepFree, route };
}
