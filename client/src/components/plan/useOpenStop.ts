import { useNavigation } from "@react-navigation/native";
import type { TimelineStop } from "@/domain/plan/timeline";
import { useOpenVenue } from "@/hooks/navigation";

/** Returns a function that opens a stop's booking, event or venue. */
export function useOpenStop(): (stop: TimelineStop) => void {
  const navigation = useNavigation();
  const openVenue = useOpenVenue();

  return ({ item: { bookingId, eventId, eventSessionId, hostVenueId }, venue }) => {
    if (bookingId) {
      navigation.navigate("BookingDetail", { bookingId });
    } else if (eventId) {
      navigation.navigate("EventDetail", { eventId, sessionId: eventSessionId ?? undefined });
    } else if (venue) {
      openVenue(venue);
    } else {
      navigation.navigate("VenueDetail", { venueId: hostVenueId });
    }
  };
}
