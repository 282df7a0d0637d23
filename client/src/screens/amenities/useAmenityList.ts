import type { Amenity, AmenityKind } from "@meltem/api-client";
import { useMemo } from "react";
import type { SiteLocation } from "@/domain/map/location";
import { type RouteEndpoint, resolveEndpoint } from "@/domain/routing/endpoint";
import { sortByWalkingDistance } from "@/domain/routing/nearest";
import { usePois, useRouteConstraints, useRoutingGraph } from "@/hooks/map";

/** What visitors look for most urgently comes first. */
const KIND_RANKS: Record<AmenityKind, number> = {
  toilets: 0,
  info: 1,
  firstaid: 2,
  babychange: 3,
  atm: 4,
  stepfree: 5,
  wifi: 6,
  prayer: 7,
  lostfound: 8,
  parking: 9,
  valet: 10,
  ev: 11,
  pier: 12,
};

export interface AmenityItem {
  amenity: Amenity;
  /** The walking distance: undefined without a starting point, and null without a route. */
  meters?: number | null;
}

interface AmenityListOptions {
  kind: AmenityKind | undefined;
  isNearestFirst: boolean;
  /** A venue or amenity. Without one, distances are from `location`. */
  fromId: string | undefined;
  location: SiteLocation;
}

export function listAmenityKinds(amenities: Amenity[]): AmenityKind[] {
  return [...new Set(amenities.map(amenity => amenity.kind))].sort(
    (a, b) => KIND_RANKS[a] - KIND_RANKS[b],
  );
}

export function useAmenityList(
  amenities: Amenity[],
  { kind, isNearestFirst, fromId, location }: AmenityListOptions,
): { items: AmenityItem[]; from: RouteEndpoint | null } {
  const pois = usePois();
  const graph = useRoutingGraph();
  const constraints = useRouteConstraints();

  return useMemo(() => {
    const matches = amenities
      .filter(amenity => !kind || amenity.kind === kind)
      .sort((a, b) => KIND_RANKS[a.kind] - KIND_RANKS[b.kind]);
    const from = isNearestFirst
      ? resolveEndpoint(fromId, { pois, location, graph, constraints })
      : null;
    const items = from?.mapNodeId
      ? sortByWalkingDistance(graph, from.mapNodeId, matches, constraints)
      : matches.map(amenity => ({ amenity }));
    return { items, from };
  }, [amenities, kind, isNearestFirst, fromId, location, pois, graph, constraints]);
}
