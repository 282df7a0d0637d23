import type { Venue } from "@meltem/api-client";
import { useAtomValue } from "jotai";
import { savedVenueIdsAtom } from "@/state/savedVenues";
import { useVenuesQuery } from "./catalogue";

/** Most recently saved first. A venue that has left the catalogue is skipped. */
export function useSavedVenues(): Venue[] {
  const savedIds = useAtomValue(savedVenueIdsAtom);
  const { data: venues = [] } = useVenuesQuery();
  return savedIds.flatMap(id => venues.find(venue => venue.id === id) ?? []);
}
