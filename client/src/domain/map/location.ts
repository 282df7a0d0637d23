import { getDistance } from "geolib";
import type { Coordinates } from "./coordinates";

/** From the nearest venue or amenity. The base map itself reaches far beyond the site. */
const MAX_ON_SITE_METERS = 200;
/** An "approximate location" permission reports kilometres, and would start a walk anywhere. */
const MAX_WALKING_ACCURACY_METERS = 100;

type MissingLocation =
  | { status: "notRequested" | "locating" | "unavailable" }
  | { status: "denied"; canAskAgain: boolean };

export type DeviceLocation =
  MissingLocation | { status: "located"; position: Coordinates; accuracyMeters: number };

export type SiteLocation =
  | MissingLocation
  | { status: "offSite" | "imprecise" }
  | { status: "onSite"; position: Coordinates };

export function getSiteLocation(location: DeviceLocation, pois: Coordinates[]): SiteLocation {
  if (location.status !== "located") return location;

  const { position, accuracyMeters } = location;
  const maxMeters = MAX_ON_SITE_METERS + accuracyMeters;
  if (!pois.some(poi => getDistance(position, poi) <= maxMeters)) return { status: "offSite" };
  if (accuracyMeters > MAX_WALKING_ACCURACY_METERS) return { status: "imprecise" };
  return { status: "onSite", position };
}
