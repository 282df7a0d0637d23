import type { LocalizedText } from "../../database/schema/columns.js";
import type { EdgeKind, SiteGraph, SiteNode } from "../site-map.types.js";
import type { ClassifiedFeatures, GraphFeature } from "./classify-features.js";
import { resolveConnectorLevels } from "./connector-levels.js";
import { type EdgeAttributes, GraphBuilder } from "./graph-builder.js";
import { type FeatureReference, MapFileError } from "./map-file.error.js";
import { getKeyword, getLocalizedTag, hasIncline } from "./tags.js";

const MAX_PATH_POSITION_COUNT = 150_000;
/** OpenStreetMap's limit for a tag value. A path's text is repeated on each of its edges. */
const MAX_TEXT_LENGTH = 255;
const ROAD_PATTERN =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|service)(_link)?$/;

export const SKIP_REASONS = [
  "unconnected_lift",
  "barrier_off_path",
  "not_walkable",
  "unsupported",
] as const;

export interface SkippedFeature extends FeatureReference {
  reason: (typeof SKIP_REASONS)[number];
}

function getEdgeKind({ tags, levels }: GraphFeature): EdgeKind {
  const highway = getKeyword(tags, "highway") ?? "";
  if (highway === "elevator") return "lift";
  if (highway === "steps") return "stairs";
  if (hasIncline(tags) || levels.length > 1) return "ramp";
  return ROAD_PATTERN.test(highway) ? "road" : "path";
}

function getEdgeText(
  { tags, reference }: GraphFeature,
  key: "name" | "instruction",
): LocalizedText | null {
  const text = getLocalizedTag(tags, key);
  const length = text ? Math.max(text.tr.length, text.en.length) : 0;
  if (length > MAX_TEXT_LENGTH) {
    throw new MapFileError(
      "text_too_long",
      `${key} must be at most ${MAX_TEXT_LENGTH} characters, received ${length}`,
      reference,
    );
  }
  return text;
}

function getEdgeAttributes(feature: GraphFeature): EdgeAttributes {
  const kind = getEdgeKind(feature);
  return {
    kind,
    stepFree: kind !== "stairs" && getKeyword(feature.tags, "wheelchair") !== "no",
    name: getEdgeText(feature, "name"),
    instruction: getEdgeText(feature, "instruction"),
  };
}

function assertPositionCount(paths: GraphFeature[]): void {
  const positionCount = paths.reduce((count, path) => count + path.positions.length, 0);
  if (positionCount > MAX_PATH_POSITION_COUNT) {
    throw new MapFileError(
      "too_many_positions",
      `The paths must have at most ${MAX_PATH_POSITION_COUNT} positions, received ${positionCount}`,
    );
  }
}

function addPaths(builder: GraphBuilder, paths: GraphFeature[]): void {
  for (const path of paths.filter(({ levels }) => levels.length === 1)) {
    const [level = 0] = path.levels;
    const nodes = path.positions.map(position => builder.getOrCreateNode(position, level));
    builder.connectNodes(nodes, getEdgeAttributes(path));
  }

  const connectors = paths.filter(({ levels }) => levels.length > 1);
  for (const { connector, vertices } of resolveConnectorLevels(connectors, builder)) {
    const nodes = vertices.map(({ position, level }) => builder.getOrCreateNode(position, level));
    builder.connectNodes(nodes, getEdgeAttributes(connector));
  }
}

/** A barrier without a `level` tag is on level 0 if a path is there, and otherwise on any level. */
function findBarrierNodes(builder: GraphBuilder, { positions, levels }: GraphFeature): SiteNode[] {
  const nodes = positions.flatMap(position => builder.findNodes(position, levels));
  const groundNodes = nodes.filter(node => node.level === 0);
  return levels.length === 0 && groundNodes.length > 0 ? groundNodes : nodes;
}

export function buildGraph({ paths, lifts, barriers }: ClassifiedFeatures): {
  graph: SiteGraph;
  skippedFeatures: SkippedFeature[];
} {
  assertPositionCount(paths);
  const builder = new GraphBuilder();
  const skippedFeatures: SkippedFeature[] = [];
  addPaths(builder, paths);

  for (const lift of lifts) {
    const nodes = lift.positions
      .flatMap(position => builder.findNodes(position, lift.levels))
      .toSorted((first, second) => first.level - second.level);
    if (new Set(nodes).size < 2)
      skippedFeatures.push({ ...lift.reference, reason: "unconnected_lift" });
    builder.connectNodes(nodes, getEdgeAttributes(lift));
  }

  for (const barrier of barriers) {
    const nodes = findBarrierNodes(builder, barrier);
    if (nodes.length === 0)
      skippedFeatures.push({ ...barrier.reference, reason: "barrier_off_path" });
    for (const node of nodes) node.stepFree = false;
  }

  return { graph: builder.getGraph(), skippedFeatures };
}
