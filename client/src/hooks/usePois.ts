import { useMemo } from "react";
import { listPois, type Poi } from "@/domain/map/poi";
import { useAmenitiesQuery, useVenuesQuery } from "./catalogue";

/** The venues and amenities that have loaded so far. */
export function usePois(): Poi[] {
  const venues = useVenuesQuery().data;
  const amenities = useAmenitiesQuery().data;
  return useMemo(() => listPois(venues ?? [], amenities ?? []), [venues, amenities]);
}
