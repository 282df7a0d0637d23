import { createMapEdge, createMapNode } from "@dev/mock-server/factories/map";
import fc from "fast-check";
import { buildRoutingGraph } from "./graph";
import { findRoute, getWalkingMinutes } from "./route";

const ANY_ROUTE = { stepFree: false, closedEdgeIds: new Set<string>() };
const STEP_FREE = { ...ANY_ROUTE, stepFree: true };

describe("findRoute", () => {
  const nodes = [createMapNode("a"), createMapNode("b", 10), createMapNode("c", 20)];

  test.each([
    { stepFree: false, expectedMeters: 40 },
    { stepFree: true, expectedMeters: 150 },
  ])(
    "takes $expectedMeters m past a closed 20 m lift, 40 m stairs and a 150 m ramp when stepFree is $stepFree",
    ({ stepFree, expectedMeters }) => {
      const edges = [
        createMapEdge("a", "b", 20, { id: "lift", kind: "lift" }),
        createMapEdge("a", "b", 150, { id: "ramp", kind: "ramp" }),
        createMapEdge("a", "b", 40, { id: "stairs", kind: "stairs" }),
      ];

      const route = findRoute(buildRoutingGraph({ nodes, edges }), "a", "b", {
        stepFree,
        closedEdgeIds: new Set(["lift"]),
      });

      expect(route?.meters).toBe(expectedMeters);
    },
  );

  test("walks edges against their stored direction", () => {
    const edges = [createMapEdge("a", "b", 10), createMapEdge("b", "c", 10)];

    const route = findRoute(buildRoutingGraph({ nodes, edges }), "c", "a", ANY_ROUTE);

    expect(route?.nodes.map(node => node.id)).toEqual(["c", "b", "a"]);
  });

  test("never falls back to stairs for a step-free route", () => {
    const edges = [createMapEdge("a", "b", 10), createMapEdge("b", "c", 10, { kind: "stairs" })];

    expect(findRoute(buildRoutingGraph({ nodes, edges }), "a", "c", STEP_FREE)).toBeNull();
  });

  test.each(["a", "b", "c"])("finds no step-free route if node %s is a barrier", barrierId => {
    const graph = buildRoutingGraph({
      nodes: nodes.map(node => ({ ...node, stepFree: node.id !== barrierId })),
      edges: [createMapEdge("a", "b", 10), createMapEdge("b", "c", 10)],
    });

    expect(findRoute(graph, "a", "c", STEP_FREE)).toBeNull();
  });

  test("returns an empty route from a node to itself", () => {
    const route = findRoute(buildRoutingGraph({ nodes, edges: [] }), "a", "a", ANY_ROUTE);

    expect(route).toMatchObject({ meters: 0, segments: [] });
  });

  test("returns null for a node that is not in the graph", () => {
    expect(
      findRoute(buildRoutingGraph({ nodes, edges: [] }), "a", "removed", ANY_ROUTE),
    ).toBeNull();
  });
});

describe("findRoute on random graphs", () => {
  const NODE_COUNT = 8;
  const PARAMETERS = { seed: 20270610, numRuns: 300 };
  const usuallyTrue = fc.nat(5).map(value => value > 0);
  const nodeId = fc.nat(NODE_COUNT - 1).map(String);
  const nodesArbitrary = fc
    .array(fc.tuple(fc.nat(70), fc.nat(70), usuallyTrue), {
      minLength: NODE_COUNT,
      maxLength: NODE_COUNT,
    })
    .map(rows =>
      rows.map(([east, north, stepFree], index) =>
        createMapNode(String(index), east, north, { stepFree }),
      ),
    );
  // 100 m exceeds the distance between any two nodes, so no edge is shorter than a straight line.
  const edgesArbitrary = fc
    .array(fc.tuple(nodeId, nodeId, fc.integer({ min: 100, max: 400 }), usuallyTrue), {
      minLength: 14,
      maxLength: 24,
    })
    .map(rows =>
      rows.map(([from, to, meters, stepFree], index) =>
        createMapEdge(from, to, meters, { id: String(index), stepFree }),
      ),
    );
  const closedIdsArbitrary = fc
    .array(fc.nat(23).map(String), { maxLength: 6 })
    .map(ids => new Set(ids));

  test("never uses an inaccessible or closed node or edge on a step-free route", () => {
    let routeCount = 0;

    fc.assert(
      fc.property(
        nodesArbitrary,
        edgesArbitrary,
        closedIdsArbitrary,
        (nodes, edges, closedEdgeIds) => {
          const route = findRoute(buildRoutingGraph({ nodes, edges }), "0", "1", {
            stepFree: true,
            closedEdgeIds,
          });
          if (!route) return;
          routeCount++;
          const usedEdges = route.segments.map(({ edge }) => edges[Number(edge.id)]);
          expect(route.nodes.filter(node => !node.stepFree)).toEqual([]);
          expect(usedEdges.filter(edge => !edge.stepFree || closedEdgeIds.has(edge.id))).toEqual(
            [],
          );
        },
      ),
      PARAMETERS,
    );

    expect(routeCount).toBeGreaterThan(PARAMETERS.numRuns / 4);
  });

  test("finds the same distance as Bellman-Ford", () => {
    fc.assert(
      fc.property(
        nodesArbitrary,
        edgesArbitrary,
        closedIdsArbitrary,
        (nodes, edges, closedEdgeIds) => {
          const distances = nodes.map((_node, index) => (index === 0 ? 0 : Infinity));
          const openEdges = edges.filter(edge => !closedEdgeIds.has(edge.id));
          for (const { from, to, meters } of nodes.flatMap(() => openEdges)) {
            distances[to] = Math.min(distances[to], distances[from] + meters);
            distances[from] = Math.min(distances[from], distances[to] + meters);
          }

          const route = findRoute(buildRoutingGraph({ nodes, edges }), "0", "1", {
            stepFree: false,
            closedEdgeIds,
          });

          expect(route?.meters ?? Infinity).toBe(distances[1]);
        },
      ),
      PARAMETERS,
    );
  });
});

describe("getWalkingMinutes", () => {
  test.each([
    [0, 0],
    [1, 1],
    [150, 2],
    [151, 3],
  ])("rounds %d m up to %d min", (meters, expectedMinutes) => {
    expect(getWalkingMinutes(meters)).toBe(expectedMinutes);
  });
});
