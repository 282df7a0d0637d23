import { useMemo } from "react";
import { buildRoutingGraph, type RoutingGraph } from "@/domain/routing/graph";
import { useMapGraphQuery } from "./map";

/** Empty until the map has loaded. */
export function useRoutingGraph(): RoutingGraph {
  const { nodes, edges } = useMapGraphQuery().data ?? {};
  return useMemo(
    () => buildRoutingGraph({ nodes: nodes ?? [], edges: edges ?? [] }),
    [nodes, edges],
  );
}
