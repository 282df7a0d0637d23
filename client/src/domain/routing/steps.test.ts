import { createMapEdge, createMapNode, createPosition } from "@dev/mock-server/factories/map";
import { buildRoutingGraph } from "./graph";
import { findRoute } from "./route";
import { listRouteSteps } from "./steps";

function listSteps(map, fromNodeId, toNodeId, landmarks = []) {
  const constraints = { stepFree: false, closedEdgeIds: new Set<string>() };
  return listRouteSteps(
    findRoute(buildRoutingGraph(map), fromNodeId, toNodeId, constraints),
    landmarks,
  );
}

/** 100 m east from a to b, then to c at the given offset from a. */
function createTwoEdgeMap(eastMeters, northMeters, names = ["Quay", "Quay"]) {
  return {
    nodes: [
      createMapNode("a"),
      createMapNode("b", 100),
      createMapNode("c", eastMeters, northMeters),
    ],
    edges: [
      createMapEdge("a", "b", 100, { name: names[0] }),
      createMapEdge("b", "c", 100, { name: names[1] }),
    ],
  };
}

describe("listRouteSteps", () => {
  test("merges a straight run into one step", () => {
    expect(listSteps(createTwoEdgeMap(200, 0), "a", "c")).toMatchObject([
      { kind: "walk", turn: null, heading: "east", name: "Quay", meters: 200 },
    ]);
  });

  test("starts a step where the path's name changes", () => {
    const steps = listSteps(createTwoEdgeMap(200, 0, ["Quay", "Pier"]), "a", "c");

    expect(steps[1]).toMatchObject({ turn: "straight", name: "Pier" });
  });

  test.each([
    ["a", "c", "left"],
    ["c", "a", "right"],
  ])("from %s to %s, turns %s at the corner", (from, to, expectedTurn) => {
    expect(listSteps(createTwoEdgeMap(100, 100), from, to)[1].turn).toBe(expectedTurn);
  });

  test("merges a gentle bend that has no side path", () => {
    expect(listSteps(createTwoEdgeMap(170, -60), "a", "c")).toHaveLength(1);
  });

  test("reports a gentle bend at a fork", () => {
    const map = createTwoEdgeMap(170, -60);
    map.nodes.push(createMapNode("d", 170, 60));
    map.edges.push(createMapEdge("b", "d", 100));

    expect(listSteps(map, "a", "c")[1]).toMatchObject({ turn: "slightRight", staysOnPath: true });
  });

  test("names the nearest landmark on the level of a turn", () => {
    const landmarks = [
      { name: "Upstairs", ...createPosition(100, -2), level: 1 },
      { name: "Keten", ...createPosition(100, -8), level: 0 },
      { name: "Telve", ...createPosition(100, -15), level: 0 },
    ];

    expect(listSteps(createTwoEdgeMap(100, 100), "a", "c", landmarks)[1].landmark).toBe("Keten");
  });

  describe("with a lift that serves three levels", () => {
    const map = {
      nodes: [
        createMapNode("lift0"),
        createMapNode("lift1", 0, 0, { level: 1 }),
        createMapNode("lift2", 0, 0, { level: 2 }),
        createMapNode("roof", 0, -30, { level: 2 }),
      ],
      edges: [
        createMapEdge("lift0", "lift1", 5, { kind: "lift" }),
        createMapEdge("lift1", "lift2", 5, { kind: "lift" }),
        createMapEdge("lift2", "roof", 30),
      ],
    };

    test("makes the ride one step with its first and last level", () => {
      expect(listSteps(map, "lift0", "roof")[0]).toMatchObject({
        kind: "lift",
        start: { level: 0 },
        end: { level: 2 },
      });
    });

    test("gives a heading and no turn on leaving the lift", () => {
      expect(listSteps(map, "lift0", "roof")[1]).toMatchObject({ turn: null, heading: "south" });
    });
  });
});
