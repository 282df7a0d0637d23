import type { MapGraph } from "@meltem/api-client";
import { getNodeLocation } from "../factories/map";
import type { MockState } from "../state";

/** Spreads the seeded venues and amenities evenly over the footpaths of `mapGraph`. */
export function seedMap(state: MockState, mapGraph: MapGraph): void {
  state.mapGraph = mapGraph;
  const pathNodeIds = new Set(
    mapGraph.edges.filter(edge => edge.kind === "path").map(edge => edge.from),
  );
  const nodes = mapGraph.nodes.filter(node => pathNodeIds.has(node.id));
  const pois = [...state.venues, ...state.amenities];

  for (const [index, poi] of pois.entries()) {
    const node = nodes[Math.floor((index * nodes.length) / pois.length)];
    if (node) Object.assign(poi, getNodeLocation(node));
  }
  state.destination = {
    ...state.destination,
    lat: 37.104,
    lon: 27.284,
    origins: [
      { name: "Bodrum", lat: 37.0344, lon: 27.4305, roadDistanceKm: 19, drivingMinutes: 28 },
    ],
    arrivalOptions: [
      { kind: "road", title: "By road", text: "Follow the coast road to the main gate." },
      { kind: "sea", title: "By sea", text: "Sea taxis call at the Ferry Pier." },
    ],
  };
}
