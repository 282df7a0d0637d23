import type { Booking } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";

type FormMode = "create" | "modify";

/** Returns a function that opens the booking screen of `booking`'s own kind and venue. */
export function useOpenBookingForm(booking: Booking): (mode: FormMode) => void {
  const navigation = useNavigation();
  const { kind, venueId, eventId } = booking;

  return mode => {
    const bookingId = mode === "modify" ? booking.id : undefined;
    if (eventId) {
      navigation.navigate("EventDetail", { eventId, bookingId });
    } else if (kind === "room") {
      navigation.navigate("RoomResults", { venueId, bookingId });
    } else {
      navigation.navigate("TableBooking", { venueId, bookingId });
    }
  };
}
