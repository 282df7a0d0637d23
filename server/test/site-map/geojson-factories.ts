import { parseSiteMap } from "../../src/site-map/geojson/parse-site-map.js";

/** Metres east and north of the fixtures' origin. */
type Offset = [east: number, north: number];
type Properties = Record<string, unknown>;

const METERS_PER_LONGITUDE_DEGREE = 88_890;
const METERS_PER_LATITUDE_DEGREE = 110_980;

export function toLocation([east, north]: Offset, level = 0) {
  return {
    lon: Number((27.284 + east / METERS_PER_LONGITUDE_DEGREE).toFixed(7)),
    lat: Number((37.104 + north / METERS_PER_LATITUDE_DEGREE).toFixed(7)),
    level,
  };
}

export function toPosition(offset: Offset) {
  const { lon, lat } = toLocation(offset);
  return [lon, lat];
}

export function createFeature(properties: Properties | null, type: string, coordinates: unknown) {
  return { type: "Feature", properties, geometry: { type, coordinates } };
}

export function createPath(properties: Properties, ...offsets: Offset[]) {
  return createFeature(
    { highway: "footway", ...properties },
    "LineString",
    offsets.map(toPosition),
  );
}

export function createPoint(properties: Properties, offset: Offset) {
  return createFeature(properties, "Point", toPosition(offset));
}

export function createSquareRing(radius: number) {
  const corners: Offset[] = [
    [radius, 0],
    [0, radius],
    [-radius, 0],
    [0, -radius],
    [radius, 0],
  ];
  return corners.map(toPosition);
}

export function createArea(properties: Properties, radius = 10) {
  return createFeature(properties, "Polygon", [createSquareRing(radius)]);
}

export function createMapFile(features: unknown[], members: Properties = {}) {
  return Buffer.from(JSON.stringify({ type: "FeatureCollection", ...members, features }));
}

export function parseMapFeatures(...features: unknown[]) {
  return parseSiteMap(createMapFile(features));
}

// The quay has more nodes than the terrace, so it is the main network when the two are separated.
export const QUAY = createPath(
  { "name:en": "Quay", "name:tr": "Rıhtım" },
  [0, 0],
  [100, 0],
  [200, 0],
  [300, 0],
);
export const TERRACE = createPath({ name: "Terrace", level: "1" }, [0, 0], [0, 40], [100, 40]);
export const LIFT = createPoint(
  { highway: "elevator", level: "0;1", "name:en": "Quay Lift", "name:tr": "Rıhtım Asansörü" },
  [0, 0],
);
export const STAIRS = createPath({ highway: "steps", level: "0;1" }, [100, 0], [100, 40]);
export const RAMP = createPath({ name: "Ramp", incline: "up", level: "0;1" }, [200, 0], [100, 40]);
export const TWO_LEVEL_SITE = [QUAY, TERRACE, LIFT, STAIRS];
