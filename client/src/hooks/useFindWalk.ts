import { useAtomValue } from "jotai";
import { useCallback } from "react";
import { getClosedEdgeIds, listActiveClosures } from "@/domain/routing/closures";
import { type FindWalk, findWalk } from "@/domain/routing/walk";
import { stepFreeAtom } from "@/state/stepFree";
import { useMapGraphQuery } from "./map";
import { useRoutingGraph } from "./useRoutingGraph";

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
