import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DetailQueryState } from "@/components/DetailQueryState";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SignedOutPrompt } from "@/components/SignedOutPrompt";
import { useBookingQuery } from "@/hooks/bookings";
import { useDestinationQuery, useEventQuery, useVenueQuery } from "@/hooks/catalogue";
import { combineQueries } from "@/hooks/combineQueries";
import { useIsSignedIn } from "@/hooks/session";
import { Screen } from "@/ui/components/Screen";
import { EventDetail } from "./EventDetail";

/** With `bookingId`, the screen changes that booking. */
type EventDetailParams = { eventId: string; sessionId?: string; bookingId?: string };

/** Shows and books an event, a workshop, a play session, a package or a boat. */
export function EventDetailScreen({ route }: StaticScreenProps<EventDetailParams>): ReactElement {
  const { eventId, bookingId } = route.params;
  const isSignedIn = useIsSignedIn();
  const eventQuery = useEventQuery(eventId);
  const venueQuery = useVenueQuery(eventQuery.data?.venueId ?? "");
  const destinationQuery = useDestinationQuery();
  const bookingQuery = useBookingQuery(bookingId);

  const query = combineQueries([
    eventQuery,
    venueQuery,
    destinationQuery,
    ...(bookingId ? [bookingQuery] : []),
  ]);
  const event = eventQuery.data;
  const venue = venueQuery.data;
  const limits = destinationQuery.data?.limits;
  const booking = bookingQuery.data ?? undefined;

  if (bookingId && !isSignedIn) return <SignedOutChange />;

  return (
    <DetailQueryState query={query}>
      {() =>
        event &&
        venue &&
        limits && (
          <EventDetail
            event={event}
            venue={venue}
            limits={limits}
            routeParams={route.params}
            booking={booking}
          />
        )
      }
    </DetailQueryState>
  );
}

function SignedOutChange(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen background="surface">
      <ScreenHeader title={t("common.appName")} />
      <SignedOutPrompt
        reason="bookings"
        title={t("bookings.detail.signedOutTitle")}
        message={t("bookings.detail.signedOutMessage")}
      />
    </Screen>
  );
}
