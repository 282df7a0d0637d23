import { getDistance, getRhumbLineBearing } from "geolib";
import { type Coordinates, getBearingChange } from "../map/coordinates";
import type { RouteSegment } from "./route";

const HEADINGS = [
  "north",
  "northEast",
  "east",
  "southEast",
  "south",
  "southWest",
  "west",
  "northWest",
] as const;

const MIN_SLIGHT_TURN_DEGREES = 25;
const MIN_TURN_DEGREES = 55;
const MIN_SHARP_TURN_DEGREES = 135;
const MIN_SIDE_OFFSET_METERS = 3;

export type Heading = (typeof HEADINGS)[number];
type Side = "left" | "right";
export type Turn = Side | "straight" | "slightLeft" | "slightRight" | "sharpLeft" | "sharpRight";

function getBearing({ from, to }: RouteSegment): number {
  return getRhumbLineBearing(from, to);
}

export function getHeading(segment: RouteSegment): Heading {
  // Bearings just below 360° round to one index past the end, which is north again.
  return HEADINGS[Math.round((getBearing(segment) / 360) * HEADINGS.length)] ?? "north";
}

/** Null into and out of a lift, because the map doesn't say which way its doors face. */
export function getTurn(previous: RouteSegment, next: RouteSegment): Turn | null {
  if (previous.edge.kind === "lift" || next.edge.kind === "lift") return null;

  const change = getBearingChange(getBearing(previous), getBearing(next));
  const degrees = Math.abs(change);
  if (degrees < MIN_SLIGHT_TURN_DEGREES) return "straight";
  if (degrees < MIN_TURN_DEGREES) return change < 0 ? "slightLeft" : "slightRight";
  if (degrees < MIN_SHARP_TURN_DEGREES) return change < 0 ? "left" : "right";
  return change < 0 ? "sharpLeft" : "sharpRight";
}

/** The side on which someone walking `segment` has `position`. Null if it is in line with them. */
export function getSide(segment: RouteSegment, position: Coordinates): Side | null {
  if (segment.edge.kind === "lift") return null;

  const change = getBearingChange(getBearing(segment), getRhumbLineBearing(segment.to, position));
  const offsetMeters = getDistance(segment.to, position) * Math.sin((change * Math.PI) / 180);
  if (Math.abs(offsetMeters) < MIN_SIDE_OFFSET_METERS) return null;
  return offsetMeters < 0 ? "left" : "right";
}
