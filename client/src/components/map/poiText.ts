import type { TFunction } from "i18next";
import type { Poi } from "@/domain/map/poi";
import { joinDetails } from "@/ui/joinDetails";

/** "Upper Terrace · Level 1". The ground level goes unsaid. */
export function describeLocation(
  { locationName, level }: Pick<Poi, "locationName" | "level">,
  t: TFunction,
): string {
  return joinDetails(locationName, level !== 0 && t("map.level", { level }));
}

/** "Restaurant · West Quay" */
export function describePoi(poi: Poi, t: TFunction): string {
  const typeName =
    poi.type === "amenity" ? t(`amenities.kinds.${poi.kind}`) : t(`map.venueTypes.${poi.type}`);
  return joinDetails(typeName !== poi.name && typeName, describeLocation(poi, t));
}
