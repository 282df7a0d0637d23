import type { Locale } from "../../database/schema/columns.js";
import { toStaffClosure } from "../closures/closure.mapper.js";
import { findPoisWithoutStepFreeRoute } from "../graph/connectivity.js";
import { toMapPoi } from "../site-map.mapper.js";
import type { ImportPlan } from "./import-plan.js";
import {
  type ImportReport,
  MAX_LISTED_FEATURE_COUNT,
  MAX_NODE_DISTANCE_METERS,
} from "./import.schemas.js";

export function createImportReport(plan: ImportPlan, locale: Locale): ImportReport {
  const { siteMap, previousGraph, closureMatches } = plan;
  const pois = plan.pois.filter(poi => !poi.isArchived);
  const retainedMatches = closureMatches.filter(match => match.edgeIds.length > 0);

  return {
    nodeCount: siteMap.nodes.length,
    edgeCount: siteMap.edges.length,
    areaCount: siteMap.areas.length,
    skippedFeatureCount: siteMap.skippedFeatures.length,
    skippedFeatures: siteMap.skippedFeatures.slice(0, MAX_LISTED_FEATURE_COUNT),
    attachedPoiCount: pois.filter(poi => poi.mapNodeId !== null).length,
    distantPois: pois
      .filter(poi => poi.distanceMeters === null || poi.distanceMeters > MAX_NODE_DISTANCE_METERS)
      .map(poi => ({ ...toMapPoi(poi, locale), distanceMeters: poi.distanceMeters })),
    poisWithoutStepFreeRoute: findPoisWithoutStepFreeRoute(siteMap, pois).map(poi =>
      toMapPoi(poi, locale),
    ),
    retainedClosureCount: retainedMatches.length,
    shortenedClosures: retainedMatches
      .filter(match => match.hasMissingEdges)
      .map(match => toStaffClosure(match.closure, previousGraph, locale)),
    removedClosures: closureMatches
      .filter(match => match.edgeIds.length === 0)
      .map(match => toStaffClosure(match.closure, previousGraph, locale)),
  };
}
