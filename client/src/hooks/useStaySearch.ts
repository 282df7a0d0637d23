import type { RoomAvailability } from "@meltem/api-client";
import type { UseQueryResult } from "@tanstack/react-query";
import type { StayDates, StayParams, StayParty } from "@/domain/stay/stayRules";
import { useRoomAvailabilityQuery } from "./availability";
import { useDestinationQuery } from "./catalogue";
import { useStayDatesError } from "./useStayDatesError";

const DEFAULT_ADULT_COUNT = 2;

export interface StaySearch {
  /** The params that repeat this search on another screen. */
  params: StayParams;
  dates: StayDates | undefined;
  datesError: string | undefined;
  party: StayParty;
  /** Stays pending while `dates` are missing or invalid. */
  query: UseQueryResult<RoomAvailability[]>;
}

export function useStaySearch({
  venueId,
  bookingId,
  checkIn,
  checkOut,
  adults = DEFAULT_ADULT_COUNT,
  children = 0,
}: StayParams): StaySearch {
  const dates = checkIn && checkOut ? { checkIn, checkOut } : undefined;
  const party = { adults, children };
  const datesError = useStayDatesError(dates);
  const areLimitsPending = useDestinationQuery().isPending;
  const canSearch = dates && !datesError && !areLimitsPending;
  const request = canSearch ? { venueId, ...dates, ...party } : null;
  const query = useRoomAvailabilityQuery(request, bookingId);

  return { params: { venueId, bookingId, ...dates, ...party }, dates, datesError, party, query };
}
