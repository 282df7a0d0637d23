import type { Locale } from "../database/schema/columns.js";
import type { MapClosureRow } from "../database/schema/site-map.js";
import type { MapClosure, MapGraph, MapPoi } from "./site-map.schemas.js";
import type { Poi, SiteMap } from "./site-map.types.js";

function toMapClosures(closure: MapClosureRow, locale: Locale): MapClosure[] {
  return closure.edgeIds.map(edgeId => ({
    id: `${closure.id}:${edgeId}`,
    edgeId,
    startsAt: closure.startsAt.toISOString(),
    endsAt: closure.endsAt?.toISOString() ?? null,
    reason: closure.reason?.[locale] ?? null,
  }));
}

export function toMapGraph(siteMap: SiteMap, closures: MapClosureRow[], locale: Locale): MapGraph {
  return {
    nodes: siteMap.nodes,
    edges: siteMap.edges.map(edge => ({
      ...edge,
      name: edge.name?.[locale] ?? null,
      instruction: edge.instruction?.[locale] ?? null,
    })),
    areas: siteMap.areas.map(area => ({ ...area, name: area.name?.[locale] ?? null })),
    closures: closures.flatMap(closure => toMapClosures(closure, locale)),
  };
}

export function toMapPoi({ id, type, name }: Poi, locale: Locale): MapPoi {
  return { id, type, name: name[locale] };
}
