import type { MapGraph } from "@meltem/api-client";
import { fillField, press, scrollPages } from "../support/actions";
import type { Translations } from "../support/translations";
import type { Scenario } from "./Scenario";

function closeLifts(graph: MapGraph): MapGraph {
  const startsAt = new Date(0).toISOString();
  const closures = graph.edges
    .filter(edge => edge.kind === "lift")
    .map(({ id }) => ({ id, edgeId: id, startsAt, endsAt: null, reason: null }));
  return { ...graph, closures };
}

function createEmptyGraph(): MapGraph {
  return { nodes: [], edges: [], areas: [], closures: [] };
}

export function listMapScenarios({ arrival, directions, map }: Translations): Scenario[] {
  return [
    {
      name: "map",
      path: "/map",
      networkStates: true,
      largeText: true,
      states: {
        "search-sheet": [press(map.search.title)],
        "search-empty": [fillField(map.search.placeholder, "zeppelin")],
        "pin-sheet": [fillField(map.search.placeholder, "Sedef"), press("Sedef")],
      },
    },
    { name: "map-unimported", path: "/map", transformMapGraph: createEmptyGraph },
    { name: "map-focus", path: "/map/focus?poiId={Keten}" },
    {
      name: "directions",
      path: "/directions?fromId={Meltem Palas}&toId={İskele Balık}",
      preferences: { stepFree: true },
      networkStates: true,
      largeText: true,
      states: { steps: [press(directions.expandSteps)] },
    },
    {
      name: "directions-closure",
      path: "/directions?fromId={Meltem Palas}&toId={İskele Balık}",
      preferences: { stepFree: true },
      transformMapGraph: closeLifts,
    },
    {
      name: "directions-no-route",
      path: "/directions?fromId={Keten}&toId={Mahzen}",
      preferences: { stepFree: true },
    },
    { name: "directions-no-start", path: "/directions?toId={Sedef}" },
    { name: "amenities-empty", path: "/amenities", emptyResource: "amenities" },
    { name: "amenities", path: "/amenities", networkStates: true, largeText: true },
    {
      name: "getting-here",
      path: "/getting-here",
      networkStates: true,
      states: {
        estimate: [
          press(arrival.typeAddress),
          fillField(arrival.address.label, "İzmir"),
          press(arrival.address.submit),
        ],
        options: [scrollPages(1)],
      },
    },
  ];
}
