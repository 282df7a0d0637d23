import { getDistance } from "geolib";
import type { MapClosureRow } from "../../database/schema/site-map.js";
import type { ParsedSiteMap } from "../geojson/parse-site-map.js";
import { EdgeMatcher } from "../graph/edge-matcher.js";
import { findNearestNode } from "../graph/nearest-node.js";
import type { Poi, SiteGraph } from "../site-map.types.js";

interface AttachedPoi extends Poi {
  distanceMeters: number | null;
}

interface ClosureMatch {
  closure: MapClosureRow;
  /** The closure's edges in the new map. */
  edgeIds: string[];
  hasMissingEdges: boolean;
}

interface StoredState {
  graph: SiteGraph;
  pois: Poi[];
  closures: MapClosureRow[];
}

/** Everything that an import writes. A preview computes the same plan and discards it. */
export interface ImportPlan {
  previousGraph: SiteGraph;
  siteMap: ParsedSiteMap;
  pois: AttachedPoi[];
  closureMatches: ClosureMatch[];
}

function attachPoi(poi: Poi, { nodes }: SiteGraph): AttachedPoi {
  const node = findNearestNode(nodes, poi);
  if (node === null) return { ...poi, mapNodeId: null, distanceMeters: null };
  return { ...poi, mapNodeId: node.id, distanceMeters: getDistance(poi, node) };
}

function matchClosure(closure: MapClosureRow, edgeMatcher: EdgeMatcher): ClosureMatch {
  const matches = closure.edgeIds.map(edgeId => edgeMatcher.findMatchingEdgeIds(edgeId));
  return {
    closure,
    edgeIds: [...new Set(matches.flat())],
    hasMissingEdges: matches.some(edgeIds => edgeIds.length === 0),
  };
}

export function createImportPlan(siteMap: ParsedSiteMap, stored: StoredState): ImportPlan {
  const edgeMatcher = new EdgeMatcher(stored.graph, siteMap);
  return {
    previousGraph: stored.graph,
    siteMap,
    pois: stored.pois.map(poi => attachPoi(poi, siteMap)),
    closureMatches: stored.closures.map(closure => matchClosure(closure, edgeMatcher)),
  };
}
