import { createMapEdge, createMapNode } from "@dev/mock-server/factories/map";
import { getDirections } from "./directions";
import { buildRoutingGraph } from "./graph";

const graph = buildRoutingGraph({
  nodes: [createMapNode("a"), createMapNode("b", 10), createMapNode("c", 20)],
  edges: [
    createMapEdge("a", "b", 40, { id: "stairs", kind: "stairs" }),
    createMapEdge("a", "b", 100, { id: "nearLift", kind: "lift" }),
    createMapEdge("a", "b", 200, { id: "farLift", kind: "lift" }),
    createMapEdge("a", "b", 300, { id: "ramp", kind: "ramp" }),
    createMapEdge("b", "c", 10, { id: "pier" }),
  ],
});

function listBlockingEdgeIds(toNodeId: string, closedIds: string[]) {
  const constraints = { stepFree: true, closedEdgeIds: new Set(closedIds) };
  return getDirections(graph, "a", toNodeId, constraints).blockingEdges.map(edge => edge.id);
}

describe("getDirections", () => {
  test("reports what the step-free route adds", () => {
    const { stepFreeDetour } = getDirections(graph, "a", "b", {
      stepFree: true,
      closedEdgeIds: new Set(),
    });

    expect(stepFreeDetour).toEqual({ meters: 60, minutes: 1 });
  });

  test("lists every closure that lengthens the route", () => {
    expect(listBlockingEdgeIds("b", ["nearLift", "farLift"])).toEqual(["nearLift", "farLift"]);
  });

  test("omits closures that leave the route unchanged", () => {
    expect(listBlockingEdgeIds("b", ["farLift", "stairs", "pier"])).toEqual([]);
  });

  test("lists the closure that leaves no route", () => {
    expect(listBlockingEdgeIds("c", ["pier"])).toEqual(["pier"]);
  });
});
