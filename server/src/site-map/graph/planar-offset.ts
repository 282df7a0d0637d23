import type { MapLocation } from "../site-map.types.js";

const METERS_PER_LATITUDE_DEGREE = 111_000;

/** Approximates the metres east (`x`) and north (`y`) from `origin` to a nearby `location`. */
export function getPlanarOffset(
  origin: MapLocation,
  location: MapLocation,
): { x: number; y: number } {
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  return {
    x: (location.lon - origin.lon) * longitudeScale * METERS_PER_LATITUDE_DEGREE,
    y: (location.lat - origin.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}
