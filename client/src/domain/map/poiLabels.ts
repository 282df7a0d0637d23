import type { TFunction } from "i18next";
import { joinFacts } from "../joinFacts";
import type { Poi } from "./poi";

/** "Upper Terrace · Level 1". The ground level goes unsaid. */
export function describeLocation(
  { locationName, level }: Pick<Poi, "locationName" | "level">,
  t: TFunction,
): string {
  return joinFacts(locationName, level === 0 ? null : t("map.level", { level }));
}

/** "Restaurant · West Quay" */
export function describePoi(poi: Poi, t: TFunction): string {
  const typeName =
    poi.type === "amenity"
      ? t(`catalogue.amenityKinds.${poi.kind}`)
      : t(`catalogue.venueTypes.${poi.type}`);
  return joinFacts(typeName === poi.name ? null : typeName, describeLocation(poi, t));
}
