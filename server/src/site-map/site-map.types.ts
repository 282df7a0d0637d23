import type { LocalizedText } from "../database/schema/columns.js";

export const EDGE_KINDS = ["path", "road", "stairs", "ramp", "lift"] as const;
export type EdgeKind = (typeof EDGE_KINDS)[number];

export const AREA_KINDS = [
  "land",
  "water",
  "beach",
  "garden",
  "wood",
  "pitch",
  "plaza",
  "parking",
  "boat",
  "pier",
  "building",
] as const;
export type AreaKind = (typeof AREA_KINDS)[number];

export type Position = [lon: number, lat: number];

export interface MapLocation {
  lat: number;
  lon: number;
  level: number;
}

export interface SiteNode extends MapLocation {
  id: string;
  stepFree: boolean;
}

/** Undirected: `from` and `to` are interchangeable. */
export interface SiteEdge {
  id: string;
  from: string;
  to: string;
  meters: number;
  stepFree: boolean;
  kind: EdgeKind;
  name: LocalizedText | null;
  instruction: LocalizedText | null;
}

export interface SiteArea {
  id: string;
  kind: AreaKind;
  name: LocalizedText | null;
  /** The outer ring, then the holes. */
  rings: Position[][];
}

export interface SiteGraph {
  nodes: SiteNode[];
  edges: SiteEdge[];
}

export interface SiteMap extends SiteGraph {
  /** In drawing order, bottom first. */
  areas: SiteArea[];
}

export const POI_TYPES = ["venue", "amenity"] as const;

/** A point of interest: a venue or an amenity. */
export interface Poi extends MapLocation {
  id: string;
  type: (typeof POI_TYPES)[number];
  name: LocalizedText;
  mapNodeId: string | null;
  isArchived: boolean;
}
