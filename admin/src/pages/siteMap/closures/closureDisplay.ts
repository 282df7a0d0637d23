import type { StaffMapClosure } from "@meltem/api-client";
import type { TFunction } from "i18next";

/** The names of the closed paths and lifts, or their kinds if they have none. */
export function getClosureName(
  { edgeNames, edgeKinds }: Pick<StaffMapClosure, "edgeNames" | "edgeKinds">,
  t: TFunction,
): string {
  const names =
    edgeNames.length > 0 ? edgeNames : edgeKinds.map(kind => t(`siteMap.edgeKinds.${kind}`));
  return [...new Set(names)].join(", ");
}

export function getClosureStatus({ startsAt }: StaffMapClosure, now: Date): "closed" | "planned" {
  return new Date(startsAt) <= now ? "closed" : "planned";
}

export const EDGE_STATUS_COLORS = { selected: "blue", closed: "red", planned: "violet" };

/** In drawing order, bottom first. */
export const EDGE_STATUSES = ["planned", "closed", "selected"] as const;
