import { getAreaOfPolygon } from "geolib";
import type { AreaKind, SiteArea } from "../site-map.types.js";
import type { AreaFeature } from "./classify-features.js";

/** Drawn above every other kind, in this order. */
const STRUCTURE_KINDS: AreaKind[] = ["boat", "pier", "building"];

/** Sorts larger areas first within a layer, so that a pond stays visible inside its garden. */
export function buildAreas(features: AreaFeature[]): SiteArea[] {
  return features
    .map(area => ({
      area,
      layer: STRUCTURE_KINDS.indexOf(area.kind),
      squareMeters: getAreaOfPolygon(area.rings[0] ?? []),
    }))
    .toSorted(
      (first, second) => first.layer - second.layer || second.squareMeters - first.squareMeters,
    )
    .map(({ area }, index) => ({ id: `a${index}`, ...area }));
}
