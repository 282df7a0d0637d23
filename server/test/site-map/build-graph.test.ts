import { describe, expect, it } from "vitest";
import { findComponents } from "../../src/site-map/graph/connectivity.js";
import type { EdgeKind, SiteGraph } from "../../src/site-map/site-map.types.js";
import {
  createFeature,
  createPath,
  createPoint,
  LIFT,
  parseMapFeatures,
  QUAY,
  STAIRS,
  TERRACE,
  toLocation,
  toPosition,
} from "./geojson-factories.js";

const STAIR_TAGS = { highway: "steps", level: "0;1" };

/** Returns "from>to" levels for each edge of `kind`. */
function listEdgeLevels({ nodes, edges }: SiteGraph, kind: EdgeKind) {
  const levels = new Map(nodes.map(node => [node.id, node.level]));
  return edges
    .filter(edge => edge.kind === kind)
    .map(edge => `${levels.get(edge.from)}>${levels.get(edge.to)}`);
}

describe("paths", () => {
  it("measures an edge in metres", () => {
    const { edges } = parseMapFeatures(createPath({}, [0, 0], [30, 40]));

    expect(edges[0]?.meters).toBeCloseTo(50, 1);
  });

  it("joins lines that share a position on one level", () => {
    const { edges } = parseMapFeatures(QUAY, createPath({}, [100, 0], [100, -50]));

    expect(findComponents(edges)).toHaveLength(1);
  });

  it("separates lines that share a position on different levels", () => {
    expect(findComponents(parseMapFeatures(QUAY, TERRACE).edges)).toHaveLength(2);
  });

  it("adds no edge between the parts of a MultiLineString", () => {
    const lines = [
      [toPosition([0, 0]), toPosition([10, 0])],
      [toPosition([20, 0]), toPosition([30, 0])],
    ];

    const { edges } = parseMapFeatures(
      createFeature({ highway: "path" }, "MultiLineString", lines),
    );

    expect(edges).toHaveLength(2);
  });

  it.each([
    [{ highway: "pedestrian" }, "path", true],
    [{ highway: "service" }, "road", true],
    [{ highway: "steps", incline: "up" }, "stairs", false],
    [{ incline: "-5%" }, "ramp", true],
    [{ incline: "0%" }, "path", true],
    [{ wheelchair: "no" }, "path", false],
  ])("reads %j as kind %s with stepFree %s", (tags, kind, stepFree) => {
    const { edges } = parseMapFeatures(createPath(tags, [0, 0], [10, 0]));

    expect(edges).toMatchObject([{ kind, stepFree }]);
  });

  it.each([
    ["steps", "footway"],
    ["footway", "steps"],
  ])("keeps the stairs where %s and %s overlap", (first, second) => {
    const { edges } = parseMapFeatures(
      createPath({ highway: first }, [0, 0], [10, 0]),
      createPath({ highway: second }, [10, 0], [0, 0]),
    );

    expect(edges).toMatchObject([{ kind: "stairs", stepFree: false }]);
  });

  it.each([
    [
      { name: "Kordon", "name:en": "Promenade" },
      { tr: "Kordon", en: "Promenade" },
    ],
    [{ "name:tr": "Kordon" }, { tr: "Kordon", en: "Kordon" }],
    [{}, null],
  ])("names a path tagged %j as %j", (tags, expected) => {
    const { edges } = parseMapFeatures(createPath(tags, [0, 0], [10, 0]));

    expect(edges[0]?.name).toEqual(expected);
  });

  it("gives an edge the same id in either drawing direction", () => {
    const forward = parseMapFeatures(createPath({}, [0, 0], [10, 0]));
    const backward = parseMapFeatures(createPath({}, [10, 0], [0, 0]));

    expect(backward.edges.map(edge => edge.id)).toEqual(forward.edges.map(edge => edge.id));
  });
});

describe("lines between levels", () => {
  it("joins each end to the level of the path there", () => {
    expect(listEdgeLevels(parseMapFeatures(STAIRS, QUAY, TERRACE), "stairs")).toEqual(["0>1"]);
  });

  it("joins stairs that are drawn from the top", () => {
    const graph = parseMapFeatures(QUAY, TERRACE, createPath(STAIR_TAGS, [100, 40], [100, 0]));

    expect(listEdgeLevels(graph, "stairs")).toEqual(["1>0"]);
  });

  it("puts an end that meets no path on the other level", () => {
    expect(listEdgeLevels(parseMapFeatures(QUAY, STAIRS), "stairs")).toEqual(["0>1"]);
  });

  it("joins consecutive flights in any file order", () => {
    const { edges } = parseMapFeatures(
      createPath(STAIR_TAGS, [100, 10], [100, 30]),
      createPath(STAIR_TAGS, [100, 40], [100, 30]),
      createPath(STAIR_TAGS, [100, 0], [100, 10]),
      QUAY,
      TERRACE,
    );

    expect(findComponents(edges)).toHaveLength(1);
  });

  it("follows incline where both levels have a path at both ends", () => {
    const graph = parseMapFeatures(
      QUAY,
      createPath({ level: "1" }, [0, 0], [100, 0]),
      createPath({ ...STAIR_TAGS, incline: "down" }, [0, 0], [100, 0]),
    );

    expect(listEdgeLevels(graph, "stairs")).toEqual(["1>0"]);
  });

  it("joins spiral stairs that end above their start", () => {
    const spiral = createPath(STAIR_TAGS, [0, 0], [-3, 0], [-3, 3], [0, 0]);

    const graph = parseMapFeatures(QUAY, TERRACE, spiral);

    expect(listEdgeLevels(graph, "stairs")).toEqual(["0>0", "0>0", "0>1"]);
  });
});

describe("lifts", () => {
  it("joins two levels at a point", () => {
    expect(listEdgeLevels(parseMapFeatures(LIFT, QUAY, TERRACE), "lift")).toEqual(["0>1"]);
  });

  it("joins the paths at the ends of a short line", () => {
    const graph = parseMapFeatures(
      QUAY,
      createPath({ level: "1" }, [0, 2], [0, 40]),
      createPath({ highway: "elevator", level: "0;1" }, [0, 2], [0, 0]),
    );

    expect(listEdgeLevels(graph, "lift")).toEqual(["0>1"]);
  });

  it.each([
    [undefined, ["0>1", "1>2"]],
    ["0-2", ["0>1", "1>2"]],
    ["0;2", ["0>2"]],
  ])("serves the levels that level=%s selects", (level, expected) => {
    const roof = createPath({ level: "2" }, [0, 0], [20, 20]);
    const lift = createPoint({ highway: "elevator", level }, [0, 0]);

    expect(listEdgeLevels(parseMapFeatures(QUAY, TERRACE, roof, lift), "lift")).toEqual(expected);
  });

  it("reports a lift that meets only one level", () => {
    expect(parseMapFeatures(QUAY, LIFT).skippedFeatures).toEqual([
      { featureNumber: 2, featureName: "Quay Lift", reason: "unconnected_lift" },
    ]);
  });
});

describe("barriers", () => {
  it("marks only the node on the barrier's level as not step-free", () => {
    const { nodes } = parseMapFeatures(createPoint({ wheelchair: "no" }, [0, 0]), QUAY, TERRACE);

    expect(nodes.filter(node => !node.stepFree)).toMatchObject([toLocation([0, 0], 0)]);
  });

  it("applies a barrier without a level to the only path at its position", () => {
    const { nodes } = parseMapFeatures(createPoint({ wheelchair: "no" }, [0, 40]), QUAY, TERRACE);

    expect(nodes.filter(node => !node.stepFree)).toMatchObject([toLocation([0, 40], 1)]);
  });

  it("reports a barrier that is on no path", () => {
    const { skippedFeatures } = parseMapFeatures(QUAY, createPoint({ wheelchair: "no" }, [5, 5]));

    expect(skippedFeatures).toMatchObject([{ featureNumber: 2, reason: "barrier_off_path" }]);
  });
});
