import { useMemo } from "react";
import type { SiteLocation } from "@/domain/map/location";
import { type Directions, getDirections } from "@/domain/routing/directions";
import { type RouteEndpoint, resolveEndpoint } from "@/domain/routing/endpoint";
import { listRouteSteps, type RouteStep } from "@/domain/routing/steps";
import { usePois, useRouteConstraints, useRoutingGraph } from "@/hooks/map";

/** Venue or amenity ids. A missing one stands for the visitor's location. */
export type DirectionsParams = { fromId?: string; toId?: string };

export interface DirectionsResult extends Directions {
  from: RouteEndpoint | null;
  to: RouteEndpoint | null;
  steps: RouteStep[];
}

export function useDirections(
  { fromId, toId }: DirectionsParams,
  location: SiteLocation,
): DirectionsResult {
  const graph = useRoutingGraph();
  const constraints = useRouteConstraints();
  const pois = usePois();

  return useMemo(() => {
    const [from = null, to = null] = [fromId, toId].map(poiId =>
      resolveEndpoint(poiId, { pois, location, graph, constraints }),
    );
    const directions = getDirections(
      graph,
      from?.mapNodeId ?? null,
      to?.mapNodeId ?? null,
      constraints,
    );
    const landmarks = pois.filter(
      poi => poi.type !== "amenity" && poi.id !== fromId && poi.id !== toId,
    );
    return {
      ...directions,
      from,
      to,
      steps: directions.route ? listRouteSteps(directions.route, landmarks) : [],
    };
  }, [fromId, toId, location, graph, constraints, pois]);
}
