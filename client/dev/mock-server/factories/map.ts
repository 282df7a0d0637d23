import { randomUUID } from "node:crypto";
import type { MapClosure, MapEdge, MapGraph, MapNode, Venue } from "@meltem/api-client";
import { type Coordinates, offsetPosition } from "@/domain/map/coordinates";

const ORIGIN = { lat: 37.03, lon: 27.42 };

export function createPosition(eastMeters: number, northMeters: number): Coordinates {
  return offsetPosition(ORIGIN, { x: eastMeters, y: -northMeters });
}

export function createMapNode(
  id: string,
  eastMeters = 0,
  northMeters = 0,
  overrides: Partial<MapNode> = {},
): MapNode {
  return { id, ...createPosition(eastMeters, northMeters), level: 0, stepFree: true, ...overrides };
}

/** Its id is `from-to`. Every kind but stairs is step-free by default. */
export function createMapEdge(
  from: string,
  to: string,
  meters: number,
  overrides: Partial<MapEdge> = {},
): MapEdge {
  return {
    id: `${from}-${to}`,
    from,
    to,
    meters,
    kind: "path",
    stepFree: overrides.kind !== "stairs",
    name: null,
    instruction: null,
    ...overrides,
  };
}

/** By default in force since 2020, until further notice. */
export function createMapClosure(edgeId: string, overrides: Partial<MapClosure> = {}): MapClosure {
  return {
    id: randomUUID(),
    edgeId,
    startsAt: "2020-01-01T00:00:00.000Z",
    endsAt: null,
    reason: null,
    ...overrides,
  };
}

export function createMapGraph(overrides: Partial<MapGraph> = {}): MapGraph {
  return { nodes: [], edges: [], areas: [], closures: [], ...overrides };
}

/** The fields that put a venue or an amenity on `node`. */
export function getNodeLocation({
  id,
  lat,
  lon,
  level,
}: MapNode): Pick<Venue, "lat" | "lon" | "level" | "mapNodeId"> {
  return { lat, lon, level, mapNodeId: id };
}
