import type { MapClosure } from "@meltem/api-client";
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
