import type { StaffClosure } from "../closures/closure.schemas.js";
import type { SkippedFeature } from "../geojson/build-graph.js";
import { formatFeatureReference } from "../geojson/map-file.error.js";
import type { ImportReport } from "./import.schemas.js";

const SKIP_DESCRIPTIONS: Record<SkippedFeature["reason"], string> = {
  unconnected_lift: "the lift shares a position with fewer than 2 paths on its levels",
  barrier_off_path: "the wheelchair=no point shares no position with a path on its level",
  not_walkable: "its highway, foot or access tag excludes pedestrians",
  unsupported: "not a path, lift, barrier or area",
};

function formatSection(title: string, items: string[], totalCount = items.length): string[] {
  const omittedCount = totalCount - items.length;
  const lines = omittedCount > 0 ? [...items, `and ${omittedCount} more`] : items;
  return [`${title}: ${totalCount}`, ...lines.map(line => `  ${line}`)];
}

function formatClosure({ id, edgeNames }: StaffClosure): string {
  return edgeNames.length > 0 ? edgeNames.join(", ") : id;
}

/** Formats `report` as plain text for a terminal. */
export function formatImportReport(report: ImportReport): string {
  const skippedFeatures = report.skippedFeatures.map(
    feature => `${formatFeatureReference(feature)}: ${SKIP_DESCRIPTIONS[feature.reason]}`,
  );
  const distantPois = report.distantPois.map(({ name, distanceMeters }) =>
    distanceMeters === null ? `${name}: no path on its level` : `${name}: ${distanceMeters} m`,
  );
  const inaccessiblePois = report.poisWithoutStepFreeRoute.map(poi => poi.name);

  return [
    `Imported ${report.nodeCount} nodes, ${report.edgeCount} edges and ${report.areaCount} areas.`,
    ...formatSection("Skipped features", skippedFeatures, report.skippedFeatureCount),
    `Venues and amenities attached: ${report.attachedPoiCount}`,
    ...formatSection("Far from any path", distantPois),
    ...formatSection("No step-free route", inaccessiblePois),
    `Closures retained: ${report.retainedClosureCount}`,
    ...formatSection("Closures shortened", report.shortenedClosures.map(formatClosure)),
    ...formatSection("Closures removed", report.removedClosures.map(formatClosure)),
  ].join("\n");
}
