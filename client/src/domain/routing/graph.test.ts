import { createMapEdge, createMapNode, createPosition } from "@dev/mock-server/factories/map";
import { buildRoutingGraph, findNearestNode } from "./graph";

describe("findNearestNode", () => {
  const graph = buildRoutingGraph({
    nodes: [createMapNode("landing"), createMapNode("quay", 20), createMapNode("pier", 60)],
    edges: [
      createMapEdge("landing", "quay", 20, { kind: "stairs" }),
      createMapEdge("quay", "pier", 40),
    ],
  });
  const closedEdgeIds = new Set<string>();

  test("returns the node nearest to the position", () => {
    expect(
      findNearestNode(graph, createPosition(5, 5), { stepFree: false, closedEdgeIds })?.id,
    ).toBe("landing");
  });

  test("prefers a step-free node within GPS error for a step-free route", () => {
    expect(
      findNearestNode(graph, createPosition(8, 0), { stepFree: true, closedEdgeIds })?.id,
    ).toBe("quay");
  });

  test("does not skip stairs that lie between the position and the step-free paths", () => {
    expect(
      findNearestNode(graph, createPosition(0, 0), { stepFree: true, closedEdgeIds })?.id,
    ).toBe("landing");
  });
});
