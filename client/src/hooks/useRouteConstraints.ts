import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { getClosedEdgeIds } from "@/domain/routing/closures";
import type { RouteConstraints } from "@/domain/routing/graph";
import { stepFreeAtom } from "@/state/stepFree";
import { useActiveClosures } from "./useActiveClosures";

/** The constraints on a walk that starts now. */
export function useRouteConstraints(): RouteConstraints {
  const stepFree = useAtomValue(stepFreeAtom);
  const closures = useActiveClosures();
  return useMemo(
    () => ({ stepFree, closedEdgeIds: getClosedEdgeIds(closures) }),
    [stepFree, closures],
  );
}
