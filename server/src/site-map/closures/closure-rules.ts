import { createFieldProblem, ProblemException } from "../../common/problem.js";
import type { MapClosureRow } from "../../database/schema/site-map.js";
import { findComponents, findPoisWithoutStepFreeRoute } from "../graph/connectivity.js";
import type { Poi, SiteEdge, SiteGraph } from "../site-map.types.js";
import type { ClosureScopeInput } from "./closure.schemas.js";

/** The edges and the period that a closure covers. */
export type ClosureScope = Pick<MapClosureRow, "edgeIds" | "startsAt" | "endsAt">;

export function getClosedEdges({ edges }: SiteGraph, edgeIds: string[]): SiteEdge[] {
  const closedIds = new Set(edgeIds);
  return edges.filter(edge => closedIds.has(edge.id));
}

/** A lift has one edge between each pair of adjacent levels, and closes on all of them together. */
function findSameLiftEdges({ edges }: SiteGraph, selectedEdges: SiteEdge[]): SiteEdge[] {
  const liftEdges = edges.filter(edge => edge.kind === "lift");
  const selectedLifts = findComponents(liftEdges).filter(nodeIds =>
    selectedEdges.some(edge => edge.kind === "lift" && nodeIds.has(edge.from)),
  );
  return liftEdges.filter(edge => selectedLifts.some(nodeIds => nodeIds.has(edge.from)));
}

/** Validates `input` against the current map and time, and fills in its defaults. */
export function resolveClosureScope(
  graph: SiteGraph,
  input: ClosureScopeInput,
  now: Date,
): ClosureScope {
  const startsAt = input.startsAt ? new Date(input.startsAt) : now;
  const endsAt = input.endsAt ? new Date(input.endsAt) : null;
  if (endsAt !== null && (endsAt <= startsAt || endsAt <= now)) {
    const message = `must be after startsAt and in the future, received ${input.endsAt}`;
    throw createFieldProblem("invalid_request", "endsAt", message);
  }

  const selectedEdges = getClosedEdges(graph, input.edgeIds);
  const unknownId = input.edgeIds.find(id => !selectedEdges.some(edge => edge.id === id));
  if (unknownId !== undefined) {
    throw new ProblemException("not_found", `Edge ${unknownId} is not in the current site map`);
  }
  const closedEdges = new Set([...selectedEdges, ...findSameLiftEdges(graph, selectedEdges)]);
  return { edgeIds: [...closedEdges].map(edge => edge.id), startsAt, endsAt };
}

function isActiveAt({ startsAt, endsAt }: ClosureScope, instant: Date): boolean {
  return startsAt <= instant && (endsAt === null || instant < endsAt);
}

/** Returns the POIs that `closure` leaves without a step-free route at any time in its period. */
export function findPoisLosingStepFreeAccess(
  graph: SiteGraph,
  pois: Poi[],
  closure: ClosureScope,
  otherClosures: ClosureScope[],
): Poi[] {
  // The set of closed edges changes only when another closure starts or ends.
  const changeInstants = otherClosures
    .flatMap(({ startsAt, endsAt }) => (endsAt ? [startsAt, endsAt] : [startsAt]))
    .filter(instant => isActiveAt(closure, instant));

  const affectedPois = [closure.startsAt, ...changeInstants].flatMap(instant => {
    const closedIds = otherClosures
      .filter(other => isActiveAt(other, instant))
      .flatMap(other => other.edgeIds);
    const poisBefore = findPoisWithoutStepFreeRoute(graph, pois, closedIds);
    const poisAfter = findPoisWithoutStepFreeRoute(graph, pois, [...closedIds, ...closure.edgeIds]);
    return poisAfter.filter(poi => !poisBefore.includes(poi));
  });
  return [...new Set(affectedPois)];
}
