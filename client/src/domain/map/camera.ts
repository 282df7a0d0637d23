import { getCenter, getDistance } from "geolib";
import { type Coordinates, offsetPosition, type Point, projectPosition } from "./coordinates";

/** North is always up. */
export interface Camera {
  center: Coordinates;
  metersPerPoint: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  bottom: number;
  horizontal: number;
}

interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

function getBounds(positions: Coordinates[]): Bounds {
  const bounds = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const { lat, lon } of positions) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

/** Padding never leaves less than this for the content, however small the view. */
const MIN_CONTENT_POINTS = 60;

/** The camera that centres `positions`, which must not be empty, inside the padded view. */
export function fitCamera(
  positions: Coordinates[],
  size: Size,
  padding: Padding,
  minMetersPerPoint: number,
): Camera {
  const { south, north, west, east } = getBounds(positions);
  const extent = projectPosition({ lat: south, lon: east }, { lat: north, lon: west });
  const metersPerPoint = Math.max(
    minMetersPerPoint,
    extent.x / Math.max(MIN_CONTENT_POINTS, size.width - 2 * padding.horizontal),
    extent.y / Math.max(MIN_CONTENT_POINTS, size.height - padding.top - padding.bottom),
  );
  const center = offsetPosition(
    { lat: (south + north) / 2, lon: (west + east) / 2 },
    { x: 0, y: ((padding.bottom - padding.top) / 2) * metersPerPoint },
  );
  return { center, metersPerPoint };
}

export function getScreenPoint(position: Coordinates, camera: Camera, size: Size): Point {
  const { x, y } = projectPosition(position, camera.center);
  return {
    x: size.width / 2 + x / camera.metersPerPoint,
    y: size.height / 2 + y / camera.metersPerPoint,
  };
}

export function getVisibleBounds({ center, metersPerPoint }: Camera, size: Size): Bounds {
  const x = (size.width / 2) * metersPerPoint;
  const y = (size.height / 2) * metersPerPoint;
  return getBounds([offsetPosition(center, { x, y }), offsetPosition(center, { x: -x, y: -y })]);
}

/** Whether the bounding box of `positions` overlaps `bounds`. */
export function intersectsBounds(positions: Coordinates[], bounds: Bounds): boolean {
  const { south, north, west, east } = getBounds(positions);
  return (
    south <= bounds.north && north >= bounds.south && west <= bounds.east && east >= bounds.west
  );
}

/** The `fraction` of `positions` nearest to their centroid. */
export function listCentralPositions(positions: Coordinates[], fraction: number): Coordinates[] {
  const center = getCenter(positions);
  if (!center) return [];
  return positions
    .map(position => ({ position, meters: getDistance(center, position) }))
    .sort((a, b) => a.meters - b.meters)
    .slice(0, Math.ceil(positions.length * fraction))
    .map(({ position }) => position);
}
