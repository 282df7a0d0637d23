import { getMapGraph, type MapClosure, type MapGraph } from "@meltem/api-client";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useCallback, useMemo } from "react";
import { listPois, type Poi } from "@/domain/map/poi";
import { getClosedEdgeIds, listActiveClosures } from "@/domain/routing/closures";
import {
  buildRoutingGraph,
  type RouteConstraints,
  type RoutingGraph,
} from "@/domain/routing/graph";
import { type FindWalk, findWalk } from "@/domain/routing/walk";
import { stepFreeAtom } from "@/state/stepFree";
import { useAmenitiesQuery, useVenuesQuery } from "./catalogue";
import { useNow } from "./useNow";

/** The map carries the closures, which change more often than the rest of the catalogue. */
const MAP_STALE_TIME_MS = 60_000;

export function useMapGraphQuery({ isPolling = false } = {}): UseQueryResult<MapGraph> {
  return useQuery({
    queryKey: ["catalogue", "mapGraph"],
    queryFn: async () => (await getMapGraph()).data,
    staleTime: isPolling ? 0 : MAP_STALE_TIME_MS,
    refetchInterval: isPolling && MAP_STALE_TIME_MS,
  });
}

/** The venues and amenities that have loaded so far. */
export function usePois(): Poi[] {
  const venues = useVenuesQuery().data;
  const amenities = useAmenitiesQuery().data;
  return useMemo(() => listPois(venues ?? [], amenities ?? []), [venues, amenities]);
}

/** Empty until the map has loaded. */
export function useRoutingGraph(): RoutingGraph {
  const { nodes, edges } = useMapGraphQuery().data ?? {};
  return useMemo(
    () => buildRoutingGraph({ nodes: nodes ?? [], edges: edges ?? [] }),
    [nodes, edges],
  );
}

export function useActiveClosures(): MapClosure[] {
  const { data, dataUpdatedAt } = useMapGraphQuery();
  const closures = data?.closures;
  // useNow lags by up to a minute, and would miss a closure that started just before the fetch.
  const time = Math.max(useNow().getTime(), dataUpdatedAt);
  return useMemo(() => listActiveClosures(closures ?? [], new Date(time)), [closures, time]);
}

/** The constraints on a walk that starts now. */
export function useRouteConstraints(): RouteConstraints {
  const stepFree = useAtomValue(stepFreeAtom);
  const closures = useActiveClosures();
  return useMemo(
    () => ({ stepFree, closedEdgeIds: getClosedEdgeIds(closures) }),
    [stepFree, closures],
  );
}

/** Walks honour the saved step-free preference, and the closures in force at `departsAt`. */
export function useFindWalk(overrides: { stepFree?: boolean } = {}): FindWalk {
  const graph = useRoutingGraph();
  const closures = useMapGraphQuery().data?.closures;
  const savedStepFree = useAtomValue(stepFreeAtom);
  const stepFree = overrides.stepFree ?? savedStepFree;

  return useCallback<FindWalk>(
    (from, to, departsAt) => {
      const closedEdgeIds = getClosedEdgeIds(listActiveClosures(closures ?? [], departsAt));
      return findWalk(graph, from, to, { stepFree, closedEdgeIds });
    },
    [graph, closures, stepFree],
  );
}
