import type { Venue } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens the detail screen for the venue's type. */
export function useOpenVenue(): (venue: Pick<Venue, "id" | "type">) => void {
  const navigation = useNavigation();
  return venue =>
    navigation.navigate(venue.type === "residence" ? "Residence" : "VenueDetail", {
      venueId: venue.id,
    });
}
