import type { Origin } from "@meltem/api-client";
import { getDistance } from "geolib";
import type { Coordinates } from "../map/coordinates";

const MAX_ORIGIN_METERS = 150_000;
const MAX_ARRIVED_METERS = 400;
const MIN_ROUNDED_MINUTES = 20;
const ROUNDING_MINUTES = 5;

export type DrivingEstimate =
  | { type: "road"; meters: number; minutes: number }
  | { type: "straightLine"; meters: number }
  | { type: "arrived" };

function roundMinutes(minutes: number): number {
  if (minutes < MIN_ROUNDED_MINUTES) return Math.ceil(minutes);
  return Math.round(minutes / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}

/** Scales the road figures of the origin nearest to `start` by the ratio of straight-line distances. */
export function estimateDrive(
  start: Coordinates,
  destination: Coordinates,
  origins: Origin[],
): DrivingEstimate {
  const straightLineMeters = getDistance(start, destination);
  if (straightLineMeters <= MAX_ARRIVED_METERS) return { type: "arrived" };

  const [origin] = origins
    .filter(origin => getDistance(start, origin) <= MAX_ORIGIN_METERS)
    // An origin at the destination itself has no distance to scale.
    .filter(origin => getDistance(origin, destination) > MAX_ARRIVED_METERS)
    .sort((a, b) => getDistance(start, a) - getDistance(start, b));
  if (!origin) return { type: "straightLine", meters: straightLineMeters };

  const scale = straightLineMeters / getDistance(origin, destination);
  return {
    type: "road",
    meters: origin.roadDistanceKm * 1000 * scale,
    minutes: roundMinutes(origin.drivingMinutes * scale),
  };
}
