import { expect, it } from "vitest";
import {
  createArea,
  createFeature,
  createSquareRing,
  parseMapFeatures,
  QUAY,
} from "./geojson-factories.js";

it.each([
  [{ building: "hotel" }, "building"],
  [{ building: "ship" }, "boat"],
  [{ building: "no", leisure: "park" }, "garden"],
  [{ amenity: "parking" }, "parking"],
  [{ man_made: "breakwater" }, "pier"],
  [{ highway: "pedestrian", area: "yes" }, "plaza"],
  [{ natural: "beach" }, "beach"],
  [{ leisure: "swimming_pool" }, "water"],
  [{ landuse: "residential" }, "land"],
])("reads a polygon tagged %j as %s", (tags, kind) => {
  expect(parseMapFeatures(QUAY, createArea(tags)).areas).toMatchObject([{ kind }]);
});

it("splits a MultiPolygon into areas that keep their holes", () => {
  const polygons = [[createSquareRing(30), createSquareRing(20)], [createSquareRing(10)]];

  const { areas } = parseMapFeatures(
    QUAY,
    createFeature({ building: "yes" }, "MultiPolygon", polygons),
  );

  expect(areas.map(area => area.rings)).toEqual(polygons);
});

it("orders a pond above the garden that contains it", () => {
  const { areas } = parseMapFeatures(
    QUAY,
    createArea({ natural: "water" }, 5),
    createArea({ leisure: "garden" }, 50),
  );

  expect(areas.map(area => area.kind)).toEqual(["garden", "water"]);
});

it("orders a building above a smaller garden", () => {
  const { areas } = parseMapFeatures(
    QUAY,
    createArea({ building: "yes" }, 50),
    createArea({ leisure: "garden" }, 5),
  );

  expect(areas.map(area => area.kind)).toEqual(["garden", "building"]);
});
