import { describe, expect, it } from "vitest";
import { MAX_MAP_FILE_BYTES, parseSiteMap } from "../../src/site-map/geojson/parse-site-map.js";
import {
  createFeature,
  createMapFile,
  createPath,
  createPoint,
  parseMapFeatures,
  QUAY,
  toPosition,
} from "./geojson-factories.js";

const TAGS = { highway: "footway", level: "1", wheelchair: "no", "name:tr": "Çarşı" };
const START = toPosition([0, 0]);
const END = toPosition([10, 0]);

function createLineFile(tags: Record<string, unknown>, coordinates: unknown = [START, END]) {
  return createMapFile([createFeature(tags, "LineString", coordinates)]);
}

function createCrsFile(name: string) {
  const crs = { type: "name", properties: { name } };
  return createMapFile([createFeature(TAGS, "LineString", [START, END])], { crs });
}

function createPaddedFile(byteCount: number) {
  const content = Buffer.alloc(byteCount, " ");
  createLineFile(TAGS).copy(content);
  return content;
}

describe("exports of GIS tools", () => {
  it.each(
    Object.entries({
      "a byte-order mark": Buffer.concat([Buffer.from("\uFEFF"), createLineFile(TAGS)]),
      altitudes: createLineFile(TAGS, [START.concat(4.5), END.concat(0)]),
      "repeated positions": createLineFile(TAGS, [START, START, END, END]),
      "floating-point noise": createLineFile(TAGS, [START.map(degrees => degrees + 1e-12), END]),
      "a CRS84 crs": createCrsFile("urn:ogc:def:crs:OGC:1.3:CRS84"),
      "an EPSG:4326 crs": createCrsFile("urn:ogc:def:crs:EPSG::4326"),
      "a numeric level": createLineFile({ ...TAGS, level: 1 }),
      "a decimal level": createLineFile({ ...TAGS, level: "1.0" }),
      "a boolean column": createLineFile({ ...TAGS, wheelchair: false }),
      "null and empty columns": createLineFile({ ...TAGS, incline: null, "name:en": "" }),
      "capitalised, padded values": createLineFile({ ...TAGS, wheelchair: " No " }),
      "decomposed characters": createLineFile({ ...TAGS, "name:tr": "Çarşı".normalize("NFD") }),
      "renamed columns": createLineFile({
        HIGHWAY: "footway",
        LEVEL: "1",
        WHEELCHAIR: "no",
        name_tr: "Çarşı",
      }),
      "an other_tags column": createLineFile({
        highway: "footway",
        other_tags: '"level"=>"1","name:tr"=>"Çarşı","wheelchair"=>"no"',
      }),
    }),
  )("reads a file with %s like a clean file", (_variant, content) => {
    expect(parseSiteMap(content)).toEqual(parseSiteMap(createLineFile(TAGS)));
  });

  it.each(
    Object.entries({
      "null properties": createFeature(null, "LineString", [START, END]),
      "a null geometry": { type: "Feature", properties: TAGS, geometry: null },
      "an empty geometry": createFeature(TAGS, "LineString", []),
      "a GeometryCollection": createFeature(TAGS, "GeometryCollection", undefined),
      "unrelated tags": createPoint({ amenity: "bench", level: "ground" }, [0, 0]),
    }),
  )("skips and reports a feature with %s", (_variant, feature) => {
    expect(parseMapFeatures(QUAY, feature).skippedFeatures).toMatchObject([
      { featureNumber: 2, reason: "unsupported" },
    ]);
  });
});

describe("access tags", () => {
  it.each([
    { foot: "no" },
    { access: "private" },
    { highway: "motorway" },
    { highway: "construction" },
  ])("skips and reports a line tagged %j", tags => {
    const siteMap = parseMapFeatures(QUAY, createPath(tags, [0, 0], [0, 50]));

    expect(siteMap.edges).toEqual(parseMapFeatures(QUAY).edges);
    expect(siteMap.skippedFeatures).toMatchObject([{ featureNumber: 2, reason: "not_walkable" }]);
  });

  it("keeps a private road that admits pedestrians", () => {
    const road = createPath(
      { highway: "service", access: "private", foot: "yes" },
      [0, 0],
      [0, 50],
    );

    expect(parseMapFeatures(road).edges).toMatchObject([{ kind: "road" }]);
  });
});

describe("broken files", () => {
  it.each([
    ["no content", Buffer.alloc(0), "not valid JSON"],
    ["truncated JSON", createLineFile(TAGS).subarray(0, 60), "not valid JSON"],
    ["UTF-16 text", Buffer.from("\uFEFF{}", "utf16le"), "not UTF-8"],
    ["raw Overpass JSON", Buffer.from('{"elements":[]}'), "not a GeoJSON FeatureCollection"],
    ["a projected crs", createCrsFile("EPSG:32635"), 'crs "EPSG:32635" is not supported'],
    ["no paths", createLineFile({ barrier: "wall" }), "has no paths"],
    ["a null feature", createMapFile([QUAY, null]), "Feature 2: "],
    ["a line of one position", createLineFile(TAGS, [START]), "at least 2 positions"],
    ["a coordinate as text", createLineFile(TAGS, [START, ["27,2", 37]]), "coordinates[1][0]"],
    ["an ambiguous level", createLineFile({ ...TAGS, level: "0,1" }), 'received "0,1"'],
  ])("rejects a file with %s", (_variant, content, expectedMessage) => {
    expect(() => parseSiteMap(content)).toThrow(expectedMessage);
  });

  it("names the feature, the value and the fix for projected coordinates", () => {
    const content = createLineFile(TAGS, [START, [525_236, 4_106_448]]);

    expect(() => parseSiteMap(content)).toThrow(
      'Feature 1 ("Çarşı"): geometry.coordinates[1][0]: longitude must be between -180 and 180, received 525236; export the file as WGS 84 (EPSG:4326)',
    );
  });
});

describe("limits", () => {
  it("accepts a file of exactly 20 MB", () => {
    expect(parseSiteMap(createPaddedFile(MAX_MAP_FILE_BYTES)).edges).toHaveLength(1);
  });

  it("rejects a file one byte over 20 MB", () => {
    expect(() => parseSiteMap(createPaddedFile(MAX_MAP_FILE_BYTES + 1))).toThrow("at most 20 MB");
  });

  it("rejects paths with more than 150,000 positions", () => {
    const positions = Array.from({ length: 150_001 }, (_, index) => toPosition([index, 0]));

    expect(() => parseSiteMap(createLineFile(TAGS, positions))).toThrow(
      "at most 150000 positions, received 150001",
    );
  });

  it("rejects an instruction over 255 characters", () => {
    const content = createLineFile({ ...TAGS, "instruction:en": "a".repeat(256) });

    expect(() => parseSiteMap(content)).toThrow("instruction must be at most 255 characters");
  });
});
