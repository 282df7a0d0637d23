import type { AccessibleVenue, VenueType } from "@meltem/api-client";
import { useCurrentMember } from "./useCurrentMember";
import { useUrlParameters } from "./useUrlParameters";

interface VenueSelection {
  /** The member's venues of the requested type, without archived ones. */
  venues: AccessibleVenue[];
  /** The venue that `?venueId=` names, or else the first. */
  selectedVenue: AccessibleVenue | undefined;
  selectVenue: (venueId: string | null) => void;
}

/** For a page that works on one venue at a time. */
export function useVenueSelection(type: VenueType): VenueSelection {
  const member = useCurrentMember();
  const [parameters, updateParameters] = useUrlParameters();
  const venues = member.venues.filter(venue => !venue.isArchived && venue.type === type);
  return {
    venues,
    selectedVenue: venues.find(venue => venue.id === parameters.venueId) ?? venues[0],
    selectVenue: venueId => updateParameters({ venueId }),
  };
}
