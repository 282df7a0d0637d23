import type { AccessibleVenue } from "@meltem/api-client";
import type { ReactElement } from "react";
import { Outlet, useOutletContext, useParams } from "react-router";
import { UnavailablePage } from "@/components/UnavailablePage";
import { useCurrentMember } from "@/hooks/useCurrentMember";

/** Renders its child routes only if `:venueId` is one of the member's hotels. */
export function HotelGate(): ReactElement {
  const { venueId } = useParams();
  const { venues } = useCurrentMember();
  const hotel = venues.find(({ id, type }) => id === venueId && type === "hotel");
  return hotel ? <Outlet context={hotel} /> : <UnavailablePage reason="notFound" />;
}

export function useHotel(): AccessibleVenue {
  return useOutletContext<AccessibleVenue>();
}
