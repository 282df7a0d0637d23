import type { MapGraph } from "@meltem/api-client";
import { createInstant } from "../demo/demo";
import { denyPermissions, fillField, press, scrollPages } from "../support/actions";
import type { Translations } from "../support/translations";
import type { Scenario } from "./Scenario";

function closeLifts(graph: MapGraph): MapGraph {
  const startsAt = new Date(0).toISOString();
  const closures = graph.edges
    .filter(edge => edge.kind === "lift")
    .map(({ id }) => ({ id, edgeId: id, startsAt, endsAt: null, reason: null }));
  return { ...graph, closures };
}

function closePromenade(graph: MapGraph): MapGraph {
  const period = { startsAt: createInstant("09:00"), endsAt: createInstant("18:00") };
  const closures = graph.edges
    .filter(edge => edge.name === "Promenade" || edge.name === "Kordon")
    .map(({ id }) => ({ id, edgeId: id, ...period, reason: null }));
  return { ...graph, closures };
}

function createEmptyGraph(): MapGraph {
  return { nodes: [], edges: [], areas: [], closures: [] };
}

export function listMapScenarios(text: Translations): Scenario[] {
  const { amenities, arrival, catalogue, directions, map } = text;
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
    {
      name: "map-empty",
      path: "/map",
      responses: { venues: [], amenities: [] },
      transformMapGraph: createEmptyGraph,
    },
    {
      name: "map-closure",
      path: "/map",
      transformMapGraph: closePromenade,
      states: { "location-denied": [denyPermissions(), press(map.myLocation)] },
    },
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
      largeText: true,
      preferences: { stepFree: true },
      transformMapGraph: closeLifts,
    },
    {
      name: "directions-closed-path",
      path: "/directions?fromId={Sedef}&toId={İskele Balık}",
      transformMapGraph: closePromenade,
    },
    {
      name: "directions-unimported",
      path: "/directions?fromId={Sedef}&toId={İskele Balık}",
      transformMapGraph: createEmptyGraph,
    },
    {
      name: "directions-no-route",
      path: "/directions?fromId={Keten}&toId={Mahzen}",
      largeText: true,
      preferences: { stepFree: true },
    },
    {
      name: "directions-no-start",
      path: "/directions?toId={Sedef}",
      largeText: true,
      states: { "location-denied": [denyPermissions(), press(directions.start.useLocation)] },
    },
    { name: "amenities-empty", path: "/amenities", responses: { amenities: [] } },
    {
      name: "amenities",
      path: "/amenities",
      networkStates: true,
      largeText: true,
      states: { nearest: [denyPermissions(), press(amenities.nearest)] },
    },
    {
      name: "amenities-closure",
      path: "/amenities",
      transformMapGraph: closeLifts,
      states: { lifts: [press(catalogue.amenityKinds.stepfree)] },
    },
    {
      name: "getting-here",
      path: "/getting-here",
      networkStates: true,
      largeText: true,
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
