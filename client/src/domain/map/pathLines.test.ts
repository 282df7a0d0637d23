import { createMapEdge, createMapNode } from "@dev/mock-server/factories/map";
import { buildRoutingGraph } from "../routing/graph";
import { listPathLines } from "./pathLines";

describe("listPathLines", () => {
  test("joins edges straight through a junction and leaves the side path separate", () => {
    const graph = buildRoutingGraph({
      nodes: [
        createMapNode("a"),
        createMapNode("b", 50),
        createMapNode("c", 100),
        createMapNode("d", 50, 50),
      ],
      edges: [
        createMapEdge("b", "c", 50),
        createMapEdge("b", "d", 50),
        createMapEdge("b", "a", 50),
      ],
    });

    const lines = listPathLines(graph).map(line => line.nodes.map(node => node.id).join(""));

    expect(lines).toEqual(["abc", "bd"]);
  });
});
