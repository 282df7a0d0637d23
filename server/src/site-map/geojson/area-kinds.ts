import type { AreaKind } from "../site-map.types.js";
import { getKeyword, type Tags } from "./tags.js";

interface AreaRule {
  key: string;
  /** Omitted when any value of `key` matches. */
  values?: string[];
  kind: AreaKind;
}

/** The first matching rule applies. */
const AREA_RULES: AreaRule[] = [
  { key: "building", values: ["ship", "boat", "houseboat"], kind: "boat" },
  { key: "building", kind: "building" },
  { key: "amenity", values: ["parking"], kind: "parking" },
  { key: "man_made", values: ["pier", "breakwater", "groyne", "quay", "bridge"], kind: "pier" },
  { key: "man_made", values: ["courtyard"], kind: "plaza" },
  { key: "highway", values: ["pedestrian", "footway"], kind: "plaza" },
  { key: "natural", values: ["water", "bay", "strait"], kind: "water" },
  { key: "natural", values: ["beach", "sand", "shingle"], kind: "beach" },
  { key: "natural", values: ["wood"], kind: "wood" },
  { key: "natural", values: ["scrub", "grassland", "heath", "wetland"], kind: "garden" },
  { key: "leisure", values: ["swimming_pool", "swimming_area", "marina"], kind: "water" },
  { key: "leisure", values: ["beach_resort"], kind: "beach" },
  {
    key: "leisure",
    values: ["pitch", "playground", "track", "sports_centre", "stadium"],
    kind: "pitch",
  },
  { key: "landuse", values: ["basin", "reservoir"], kind: "water" },
  { key: "landuse", values: ["forest", "orchard"], kind: "wood" },
  { key: "landuse", values: ["grass", "meadow", "flowerbed", "vineyard"], kind: "garden" },
  { key: "landuse", values: ["retail", "commercial"], kind: "plaza" },
  { key: "leisure", kind: "garden" },
  { key: "man_made", kind: "building" },
  { key: "natural", kind: "land" },
  { key: "landuse", kind: "land" },
];

export function getAreaKind(tags: Tags): AreaKind | undefined {
  return AREA_RULES.find(({ key, values }) => {
    const value = getKeyword(tags, key) ?? "no";
    return values ? values.includes(value) : value !== "no";
  })?.kind;
}
