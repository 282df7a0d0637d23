import type { AmenityKind, ArrivalKind } from "@meltem/api-client";
import type { LucideIcon } from "lucide-react-native";
import CarFront from "lucide-react-native/icons/car-front";
import Ship from "lucide-react-native/icons/ship";
import { AMENITY_ICONS } from "@/components/poiStyles";

/** `amenityKind` is where a visitor who arrives this way ends up. */
export const ARRIVAL_KINDS: Record<ArrivalKind, { icon: LucideIcon; amenityKind?: AmenityKind }> = {
  road: { icon: CarFront },
  sea: { icon: Ship, amenityKind: "pier" },
  parking: { icon: AMENITY_ICONS.parking, amenityKind: "parking" },
  valet: { icon: AMENITY_ICONS.valet, amenityKind: "valet" },
  ev: { icon: AMENITY_ICONS.ev, amenityKind: "ev" },
};
