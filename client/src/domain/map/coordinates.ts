/** WGS 84 degrees. Venues, amenities and map nodes all have this shape. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** `x` grows eastwards and `y` southwards, as on a screen. */
export interface Point {
  x: number;
  y: number;
}

const METERS_PER_LATITUDE_DEGREE = 111_320;

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** The offset of `position` from `origin` in metres. Accurate within a few kilometres of `origin`. */
export function projectPosition(position: Coordinates, origin: Coordinates): Point {
  return {
    x: (position.lon - origin.lon) * getMetersPerLongitudeDegree(origin.lat),
    y: (origin.lat - position.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

/** The inverse of `projectPosition`. */
export function offsetPosition(origin: Coordinates, offsetMeters: Point): Coordinates {
  return {
    lat: origin.lat - offsetMeters.y / METERS_PER_LATITUDE_DEGREE,
    lon: origin.lon + offsetMeters.x / getMetersPerLongitudeDegree(origin.lat),
  };
}

/** In degrees from -180 to 180; positive is clockwise. */
export function getBearingChange(fromBearing: number, toBearing: number): number {
  return ((toBearing - fromBearing + 540) % 360) - 180;
}
