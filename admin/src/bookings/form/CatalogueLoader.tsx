import {
  type BookingLimits,
  getDestination,
  type StaffEvent,
  type StaffVenue,
} from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Dialog } from "@/components/Dialog";
import { QueryView } from "@/components/QueryView";
import { loadEvents } from "@/queries/eventQueries";
import { loadVenues } from "@/queries/venueQueries";

export interface BookingCatalogue {
  /** Includes archived events, whose bookings can still be modified. */
  events: StaffEvent[];
  venues: StaffVenue[];
  limits: BookingLimits;
}

interface CatalogueLoaderProps {
  title: string;
  onClose: () => void;
  children: (catalogue: BookingCatalogue) => ReactElement;
}

/** Shows a loading or failed dialog until the data of a booking form is there. */
export function CatalogueLoader({ title, onClose, children }: CatalogueLoaderProps): ReactElement {
  const query = useQuery({ queryKey: ["bookingCatalogue"], queryFn: loadCatalogue });
  if (query.data) return children(query.data);
  return (
    <Dialog title={title} size="lg" onClose={onClose}>
      <QueryView query={query}>{() => null}</QueryView>
    </Dialog>
  );
}

async function loadCatalogue(): Promise<BookingCatalogue> {
  const [events, venues, destination] = await Promise.all([
    loadEvents(),
    loadVenues(),
    getDestination(),
  ]);
  return { events, venues, limits: destination.data.limits };
}
