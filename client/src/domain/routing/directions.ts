import type { MapEdge } from "@meltem/api-client";
import type { RouteConstraints, RoutingGraph } from "./graph";
import { findRoute, getWalkingMinutes, type Route } from "./route";

interface Detour {
  meters: number;
  minutes: number;
}

export interface Directions {
  route: Route | null;
  /** What the step-free route adds to the shortest one, in either mode. Null if there is none. */
  stepFreeDetour: Detour | null;
  /** The closed edges that a shorter route would use, or any route if there is none. */
  blockingEdges: MapEdge[];
}

/** Applies closures one route at a time, so that those irrelevant to this walk are left out. */
function findBlockingEdges(
  graph: RoutingGraph,
  fromNodeId: string | null,
  toNodeId: string | null,
  { stepFree, closedEdgeIds }: RouteConstraints,
): MapEdge[] {
  const blockingEdges: MapEdge[] = [];
  while (blockingEdges.length < closedEdgeIds.size) {
    const route = findRoute(graph, fromNodeId, toNodeId, {
      stepFree,
      closedEdgeIds: new Set(blockingEdges.map(edge => edge.id)),
    });
    const closedSegments = route?.segments.filter(({ edge }) => closedEdgeIds.has(edge.id)) ?? [];
    if (closedSegments.length === 0) break;
    blockingEdges.push(...closedSegments.map(segment => segment.edge));
  }
  return blockingEdges;
}

function getDetour(route: Route, shortestRoute: Route): Detour {
  return {
    meters: Math.round(route.meters - shortestRoute.meters),
    minutes: getWalkingMinutes(route.meters) - getWalkingMinutes(shortestRoute.meters),
  };
}

export function getDirections(
  graph: RoutingGraph,
  fromNodeId: string | null,
  toNodeId: string | null,
  constraints: RouteConstraints,
): Directions {
  const shortestRoute = findRoute(graph, fromNodeId, toNodeId, { ...constraints, stepFree: false });
  const stepFreeRoute = findRoute(graph, fromNodeId, toNodeId, { ...constraints, stepFree: true });

  return {
    route: constraints.stepFree ? stepFreeRoute : shortestRoute,
    stepFreeDetour: stepFreeRoute && shortestRoute && getDetour(stepFreeRoute, shortestRoute),
    blockingEdges: findBlockingEdges(graph, fromNodeId, toNodeId, constraints),
  };
}
