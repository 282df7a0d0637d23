import type { NotificationTarget } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import { match } from "ts-pattern";

/** Opens the subject of a notification or of a waitlist entry. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useNavigation();

  return target =>
    match(target)
      .with({ kind: "booking" }, ({ bookingId }) =>
        navigation.navigate("BookingDetail", { bookingId }),
      )
      .with({ kind: "session" }, ({ eventId, sessionId }) =>
        navigation.navigate("EventDetail", { eventId, sessionId }),
      )
      .with({ kind: "table" }, ({ venueId, date, meal, partySize }) =>
        navigation.navigate("TableBooking", { venueId, date, meal, partySize }),
      )
      .with({ kind: "enquiry" }, () => navigation.navigate("Enquiries"))
      .exhaustive();
}
