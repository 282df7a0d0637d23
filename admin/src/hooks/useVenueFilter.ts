import type { AccessibleVenue } from "@meltem/api-client";
import { useCurrentMember } from "./useCurrentMember";
import { useUrlParameters } from "./useUrlParameters";

interface VenueFilter {
  /** Undefined for all of the member's venues, also when `?venueId=` names another one. */
  venueId: string | undefined;
  filteredVenues: AccessibleVenue[];
  setVenueId: (venueId: string | null) => void;
}

export function useVenueFilter(): VenueFilter {
  const { venues } = useCurrentMember();
  const [parameters, updateParameters] = useUrlParameters();
  const venue = venues.find(({ id }) => id === parameters.venueId);
  return {
    venueId: venue?.id,
    filteredVenues: venue ? [venue] : venues,
    setVenueId: venueId => updateParameters({ venueId }),
  };
}
