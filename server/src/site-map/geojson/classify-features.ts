import type { Position, SiteArea } from "../site-map.types.js";
import { getAreaKind } from "./area-kinds.js";
import { parseLevels } from "./levels.js";
import type { FeatureReference } from "./map-file.error.js";
import type { Feature } from "./parse-features.js";
import { getKeyword, getLocalizedTag, isWalkable, type Tags } from "./tags.js";

const DEFAULT_LEVELS = [0];

/** One line or point of a feature that contributes to the walking graph. */
export interface GraphFeature {
  reference: FeatureReference;
  tags: Tags;
  positions: Position[];
  /** Ascending. Empty for a lift or a barrier without a `level` tag. */
  levels: number[];
}

export type AreaFeature = Omit<SiteArea, "id">;

export interface ClassifiedFeatures {
  paths: GraphFeature[];
  lifts: GraphFeature[];
  barriers: GraphFeature[];
  areas: AreaFeature[];
  notWalkable: FeatureReference[];
  unsupported: FeatureReference[];
}

function getPoints({ geometry }: Feature): Position[] {
  if (geometry?.type === "Point") return [geometry.coordinates];
  return geometry?.type === "MultiPoint" ? geometry.coordinates : [];
}

function getLines({ geometry }: Feature): Position[][] {
  if (geometry?.type === "LineString") return [geometry.coordinates];
  return geometry?.type === "MultiLineString" ? geometry.coordinates : [];
}

function getPolygons({ geometry }: Feature): Position[][][] {
  if (geometry?.type === "Polygon") return [geometry.coordinates];
  return geometry?.type === "MultiPolygon" ? geometry.coordinates : [];
}

function appendParts(
  target: GraphFeature[],
  feature: Feature,
  parts: Position[][],
  defaultLevels: number[],
): void {
  const levels = parseLevels(feature) ?? defaultLevels;
  for (const positions of parts) {
    target.push({ reference: feature.reference, tags: feature.tags, positions, levels });
  }
}

/** Groups features by their role in the map, and splits multi-part geometries into their parts. */
export function classifyFeatures(features: Feature[]): ClassifiedFeatures {
  const result: ClassifiedFeatures = {
    paths: [],
    lifts: [],
    barriers: [],
    areas: [],
    notWalkable: [],
    unsupported: [],
  };

  for (const feature of features) {
    const highway = getKeyword(feature.tags, "highway");
    const areaKind = getAreaKind(feature.tags);
    const points = getPoints(feature).map(position => [position]);
    const lines = getLines(feature);
    const polygons = getPolygons(feature).filter(rings => rings.length > 0);

    if (highway !== undefined && !isWalkable(feature.tags)) {
      result.notWalkable.push(feature.reference);
    } else if (highway === "elevator" && points.length + lines.length > 0) {
      appendParts(result.lifts, feature, [...points, ...lines], []);
    } else if (highway !== undefined && lines.length > 0) {
      appendParts(result.paths, feature, lines, DEFAULT_LEVELS);
    } else if (getKeyword(feature.tags, "wheelchair") === "no" && points.length > 0) {
      appendParts(result.barriers, feature, points, []);
    } else if (areaKind !== undefined && polygons.length > 0) {
      const name = getLocalizedTag(feature.tags, "name");
      for (const rings of polygons) result.areas.push({ kind: areaKind, name, rings });
    } else {
      result.unsupported.push(feature.reference);
    }
  }
  return result;
}
