import type { Amenity, MapClosure, MapEdge } from "@meltem/api-client";
import type { Instant } from "../time";

export function listActiveClosures(closures: MapClosure[], instant: Instant): MapClosure[] {
  const time = new Date(instant).getTime();
  return closures.filter(
    ({ startsAt, endsAt }) =>
      Date.parse(startsAt) <= time && (endsAt === null || time < Date.parse(endsAt)),
  );
}

export function getClosedEdgeIds(closures: MapClosure[]): Set<string> {
  return new Set(closures.map(closure => closure.edgeId));
}

/** The closures of the lift or ramp at whose end a step-free access amenity is. */
export function listAmenityClosures(
  { kind, mapNodeId }: Pick<Amenity, "kind" | "mapNodeId">,
  edges: MapEdge[],
  closures: MapClosure[],
): MapClosure[] {
  if (kind !== "stepfree") return [];
  const edgeIds = edges
    .filter(edge => edge.kind === "lift" || edge.kind === "ramp")
    .filter(edge => edge.from === mapNodeId || edge.to === mapNodeId)
    .map(edge => edge.id);
  return closures.filter(closure => edgeIds.includes(closure.edgeId));
}

/** The latest end of `closures`, or null if one of them has none. */
export function getReopeningTime(closures: MapClosure[]): Date | null {
  const time = Math.max(
    ...closures.map(({ endsAt }) => (endsAt === null ? Infinity : Date.parse(endsAt))),
  );
  return Number.isFinite(time) ? new Date(time) : null;
}
