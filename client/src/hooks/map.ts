import { getMapGraph, type MapGraph } from "@meltem/api-client";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";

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
