import type { SiteMap } from "../site-map.types.js";
import { buildAreas } from "./build-areas.js";
import { buildGraph, type SkippedFeature } from "./build-graph.js";
import { classifyFeatures } from "./classify-features.js";
import { type FeatureReference, MapFileError } from "./map-file.error.js";
import { parseFeatures } from "./parse-features.js";

const MAX_MAP_FILE_MEGABYTES = 20;
export const MAX_MAP_FILE_BYTES = MAX_MAP_FILE_MEGABYTES * 1024 * 1024;

export interface ParsedSiteMap extends SiteMap {
  skippedFeatures: SkippedFeature[];
}

export function assertMapFileSize(byteCount: number): void {
  if (byteCount > MAX_MAP_FILE_BYTES) {
    throw new MapFileError(
      "file_too_large",
      `The file must be at most ${MAX_MAP_FILE_MEGABYTES} MB (${MAX_MAP_FILE_BYTES} bytes), received ${byteCount} bytes`,
    );
  }
}

function toSkippedFeatures(
  references: FeatureReference[],
  reason: SkippedFeature["reason"],
): SkippedFeature[] {
  return references.map(reference => ({ ...reference, reason }));
}

/**
 * Converts the bytes of a GeoJSON file to nodes, edges and areas, without any I/O.
 *
 * @throws MapFileError if `content` is not a valid site map.
 */
export function parseSiteMap(content: Uint8Array): ParsedSiteMap {
  assertMapFileSize(content.byteLength);
  const features = classifyFeatures(parseFeatures(content));
  const { graph, skippedFeatures } = buildGraph(features);
  if (graph.edges.length === 0) {
    throw new MapFileError(
      "no_paths",
      'The file has no paths; at least one LineString must have a "highway" property',
    );
  }
  return {
    ...graph,
    areas: buildAreas(features.areas),
    skippedFeatures: [
      ...skippedFeatures,
      ...toSkippedFeatures(features.notWalkable, "not_walkable"),
      ...toSkippedFeatures(features.unsupported, "unsupported"),
    ],
  };
}
