import type { Locale } from "../../database/schema/columns.js";
import type { MapClosureRow } from "../../database/schema/site-map.js";
import type { SiteGraph } from "../site-map.types.js";
import { getClosedEdges } from "./closure-rules.js";
import type { StaffClosure } from "./closure.schemas.js";

export function toStaffClosure(
  closure: MapClosureRow,
  graph: SiteGraph,
  locale: Locale,
): StaffClosure {
  const edges = getClosedEdges(graph, closure.edgeIds);
  return {
    id: closure.id,
    edgeIds: closure.edgeIds,
    edgeKinds: [...new Set(edges.map(edge => edge.kind))],
    edgeNames: [...new Set(edges.flatMap(edge => edge.name?.[locale] ?? []))],
    startsAt: closure.startsAt.toISOString(),
    endsAt: closure.endsAt?.toISOString() ?? null,
    reason: closure.reason,
  };
}
