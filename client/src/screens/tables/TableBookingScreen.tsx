import type { Booking } from "@meltem/api-client";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BookingQueryState } from "@/components/booking/BookingQueryState";
import { QueryState } from "@/components/QueryState";
import { ScreenHeader } from "@/components/ScreenHeader";
import { takesTableBookings } from "@/domain/venues/venueFilters";
import { useDestinationQuery, useVenueQuery } from "@/hooks/catalogue";
import { Screen } from "@/ui/components/Screen";
import { NoTableService } from "./NoTableService";
import { TableBookingForm } from "./TableBookingForm";
import { TableBookingSkeleton } from "./TableBookingSkeleton";
import type { TableChoices } from "./useTableSelection";

/** With `bookingId`, the screen changes that booking. */
type TableBookingScreenProps = StaticScreenProps<
  TableChoices & { venueId: string; bookingId?: string }
>;

function getBookedChoices({ serviceDate, guests, meal, refId }: Booking): TableChoices {
  return { date: serviceDate, partySize: guests, meal: meal ?? undefined, slotId: refId };
}

export function TableBookingScreen({ route }: TableBookingScreenProps): ReactElement {
  const { venueId, bookingId, ...linkedChoices } = route.params;
  const { t } = useTranslation();
  const venueQuery = useVenueQuery(venueId);
  const destinationQuery = useDestinationQuery();
  const skeleton = <TableBookingSkeleton />;

  function renderForm(booking?: Booking): ReactElement {
    return (
      <QueryState query={destinationQuery} skeleton={skeleton}>
        {({ limits }) => (
          <QueryState query={venueQuery} skeleton={skeleton}>
            {venue =>
              takesTableBookings(venue) ? (
                <TableBookingForm
                  venue={venue}
                  limits={limits}
                  booking={booking}
                  initialChoices={booking ? getBookedChoices(booking) : linkedChoices}
                />
              ) : (
                <NoTableService venue={venue} />
              )
            }
          </QueryState>
        )}
      </QueryState>
    );
  }

  return (
    <Screen background="surface">
      <ScreenHeader
        title={t(bookingId ? "tables.changeTitle" : "tables.title")}
        subtitle={venueQuery.data?.name}
      />
      {bookingId ? (
        <BookingQueryState bookingId={bookingId} skeleton={skeleton}>
          {renderForm}
        </BookingQueryState>
      ) : (
        renderForm()
      )}
    </Screen>
  );
}
