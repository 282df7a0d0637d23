import { useUrlParameters } from "@/hooks/useUrlParameters";
import { useVenueFilter } from "@/hooks/useVenueFilter";
import { type BookingFilters, bookingFiltersSchema } from "./bookingFilters";

export function useBookingFilters(): BookingFilters {
  const [parameters] = useUrlParameters();
  const { venueId } = useVenueFilter();
  return bookingFiltersSchema.parse({ ...parameters, venueId });
}
