import { describe, expect, it } from "vitest";
import { findEdgeAt, groupEdgeIdsByName, listSectionEdgeIds, toggleEdgeIds } from "./edgeSelection";
import type { ProjectedEdge } from "./projectedMap";

/** An edge along the x axis. A node's id is its x. */
function createEdge(
  startX: number,
  endX: number,
  overrides: Partial<ProjectedEdge> = {},
): ProjectedEdge {
  return {
    id: `${startX}-${endX}`,
    from: String(startX),
    to: String(endX),
    start: { point: [startX, 0], level: 0 },
    end: { point: [endX, 0], level: 0 },
    meters: endX - startX,
    kind: "path",
    name: "Quay",
    stepFree: true,
    instruction: null,
    ...overrides,
  };
}

const LIFT = createEdge(10, 10, { kind: "lift", name: "Tower Lift" });

describe("findEdgeAt", () => {
  const edges = [createEdge(0, 10), createEdge(10, 20)];

  it("returns the nearest edge", () => {
    expect(findEdgeAt(edges, [12, 1], 5)?.id).toBe("10-20");
  });

  it("returns nothing beyond the tolerance", () => {
    expect(findEdgeAt(edges, [12, 6], 5)).toBeUndefined();
  });

  it("prefers a lift to a nearer path", () => {
    expect(findEdgeAt([...edges, LIFT], [12, 1], 5)).toBe(LIFT);
  });
});

describe("listSectionEdgeIds", () => {
  const firstEdge = createEdge(10, 20);

  it.each([
    ["a junction", [createEdge(20, 30), createEdge(20, 40)]],
    ["stairs", [createEdge(20, 30, { kind: "stairs" })]],
    ["another name", [createEdge(20, 30, { name: "Pier" })]],
  ])("follows the line and stops at %s", (_name, nextEdges) => {
    const edges = [createEdge(0, 5), createEdge(5, 10), firstEdge, ...nextEdges];

    expect(listSectionEdgeIds(edges, firstEdge)).toEqual(["10-20", "5-10", "0-5"]);
  });
});

describe("toggleEdgeIds", () => {
  it("completes a partly selected group", () => {
    expect(toggleEdgeIds(["a", "b"], ["b", "c"])).toEqual(["a", "b", "c"]);
  });

  it("removes a fully selected group", () => {
    expect(toggleEdgeIds(["a", "b", "c"], ["b", "c"])).toEqual(["a"]);
  });
});

describe("groupEdgeIdsByName", () => {
  it("lists lifts first and omits unnamed edges", () => {
    const edges = [createEdge(0, 5), createEdge(5, 10), createEdge(10, 20, { name: null }), LIFT];

    expect([...groupEdgeIdsByName(edges, "en")]).toEqual([
      ["Tower Lift", ["10-10"]],
      ["Quay", ["0-5", "5-10"]],
    ]);
  });
});
