import type { EdgeKind, SiteGraph } from "../site-map.types.js";
import type { ClassifiedFeatures, GraphFeature } from "./classify-features.js";
import { resolveConnectorLevels } from "./connector-levels.js";
import { type EdgeAttributes, GraphBuilder } from "./graph-builder.js";
import type { FeatureReference } from "./map-file.error.js";
import { getKeyword, getLocalizedTag, hasIncline } from "./tags.js";

const ROAD_PATTERN =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|service)(_link)?$/;

export const SKIP_REASONS = ["unconnected_lift", "barrier_off_path", "unsupported"] as const;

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

function getEdgeAttributes(feature: GraphFeature): EdgeAttributes {
  const kind = getEdgeKind(feature);
  return {
    kind,
    stepFree: kind !== "stairs" && getKeyword(feature.tags, "wheelchair") !== "no",
    name: getLocalizedTag(feature.tags, "name"),
    instruction: getLocalizedTag(feature.tags, "instruction"),
  };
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

export function buildGraph({ paths, lifts, barriers }: ClassifiedFeatures): {
  graph: SiteGraph;
  skippedFeatures: SkippedFeature[];
} {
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
    const nodes = barrier.positions.flatMap(position =>
      builder.findNodes(position, barrier.levels),
    );
    if (nodes.length === 0)
      skippedFeatures.push({ ...barrier.reference, reason: "barrier_off_path" });
    for (const node of nodes) node.stepFree = false;
  }

  return { graph: builder.getGraph(), skippedFeatures };
}
