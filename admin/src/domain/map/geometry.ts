const METERS_PER_DEGREE = 111_195;
/** About 0.1 m. */
const COORDINATE_FRACTION_DIGITS = 6;

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Metres east and south of the projection's origin, which are the directions of SVG's axes. */
export type Point = [x: number, y: number];

export type Bounds = [topLeft: Point, bottomRight: Point];

export interface Projection {
  toPoint: (coordinates: Coordinates) => Point;
  toCoordinates: (point: Point) => Coordinates;
}

/** An equirectangular projection, which is accurate for a few kilometres around `origin`. */
export function createProjection(origin: Coordinates): Projection {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    toPoint: ({ lat, lon }) => [
      (lon - origin.lon) * metersPerLonDegree,
      (origin.lat - lat) * METERS_PER_DEGREE,
    ],
    toCoordinates: ([x, y]) => ({
      lat: Number((origin.lat - y / METERS_PER_DEGREE).toFixed(COORDINATE_FRACTION_DIGITS)),
      lon: Number((origin.lon + x / metersPerLonDegree).toFixed(COORDINATE_FRACTION_DIGITS)),
    }),
  };
}

export function getBounds(points: Point[], paddingMeters: number): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    left = Math.min(left, x - paddingMeters);
    top = Math.min(top, y - paddingMeters);
    right = Math.max(right, x + paddingMeters);
    bottom = Math.max(bottom, y + paddingMeters);
  }
  return [
    [left, top],
    [right, bottom],
  ];
}

export function containsPoint([[left, top], [right, bottom]]: Bounds, [x, y]: Point): boolean {
  return left <= x && x <= right && top <= y && y <= bottom;
}

export function getDistance([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

export function getDistanceToSegment([x, y]: Point, [x1, y1]: Point, [x2, y2]: Point): number {
  const [deltaX, deltaY] = [x2 - x1, y2 - y1];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const ratio = squaredLength === 0 ? 0 : ((x - x1) * deltaX + (y - y1) * deltaY) / squaredLength;
  const clampedRatio = Math.max(0, Math.min(1, ratio));
  return getDistance([x, y], [x1 + clampedRatio * deltaX, y1 + clampedRatio * deltaY]);
}

/** The most pixels per metre at which `bounds` fits an element of the given size. */
export function getFitScale(
  [[left, top], [right, bottom]]: Bounds,
  widthPixels: number,
  heightPixels: number,
): number {
  return Math.min(widthPixels / (right - left), heightPixels / (bottom - top));
}
