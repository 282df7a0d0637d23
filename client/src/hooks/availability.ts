import {
  type EventSession,
  getNextAvailableTableDate,
  getOpenMeals,
  type ListEventSessionsData,
  type ListRoomAvailabilityData,
  type ListTableSlotsData,
  listBookingRoomAvailability,
  listBookingTableSlots,
  listEventSessions,
  listRoomAvailability,
  listTableSlots,
  type Meal,
  type RoomAvailability,
  type TableSlot,
} from "@meltem/api-client";
import { skipToken, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { getMinutesBetween, type IsoDate } from "@/domain/time";
import { useDestinationQuery } from "./catalogue";
import { useNow } from "./useNow";

type RoomSearch = ListRoomAvailabilityData["query"];
export type TableSearch = ListTableSlotsData["query"];
type SessionSearch = ListEventSessionsData["query"];

async function fetchRooms(search: RoomSearch, bookingId?: string): Promise<RoomAvailability[]> {
  if (!bookingId) return (await listRoomAvailability({ query: search })).data;
  const { venueId, ...query } = search;
  return (await listBookingRoomAvailability({ path: { id: bookingId }, query })).data;
}

async function fetchTableSlots(search: TableSearch, bookingId?: string): Promise<TableSlot[]> {
  if (!bookingId) return (await listTableSlots({ query: search })).data;
  const { venueId, ...query } = search;
  return (await listBookingTableSlots({ path: { id: bookingId }, query })).data;
}

/** Keeps the times on screen while a search for another party size loads. */
function findMatchingSlots(
  slots: TableSlot[] | undefined,
  search: TableSearch | null,
): TableSlot[] | undefined {
  if (!slots || !search) return undefined;
  const matchingSlots = slots
    .filter(slot => slot.date === search.date && slot.remainingCapacity >= search.partySize)
    .filter(slot => !search.meal || slot.meal === search.meal);
  return matchingSlots.length > 0 ? matchingSlots : undefined;
}

/** A null `search` sends nothing. With `bookingId`, that booking's own nights count as free. */
export function useRoomAvailabilityQuery(
  search: RoomSearch | null,
  bookingId?: string,
): UseQueryResult<RoomAvailability[]> {
  return useQuery({
    queryKey: ["live", "rooms", search, bookingId],
    queryFn: search ? () => fetchRooms(search, bookingId) : skipToken,
  });
}

/** A null `search` sends nothing. With `bookingId`, that booking's own seats count as free. */
export function useTableSlotsQuery(
  search: TableSearch | null,
  bookingId?: string,
): UseQueryResult<TableSlot[]> {
  const now = useNow();
  const leadMinutes = useDestinationQuery().data?.limits.minTableLeadMinutes ?? 0;

  return useQuery({
    queryKey: ["live", "tableSlots", search, bookingId],
    queryFn: search ? () => fetchTableSlots(search, bookingId) : skipToken,
    placeholderData: previousSlots => findMatchingSlots(previousSlots, search),
    // A slot can get too close to book while it is on screen.
    select: slots => slots.filter(slot => getMinutesBetween(now, slot.startsAt) >= leadMinutes),
  });
}

/** The first date after `search.date` with a free slot, or null if there is none. */
export function useNextTableDateQuery(search: TableSearch): UseQueryResult<IsoDate | null> {
  return useQuery({
    queryKey: ["live", "nextTableDate", search],
    queryFn: async () => (await getNextAvailableTableDate({ query: search })).data.date,
  });
}

/** The meals of `date` that are still ahead, full ones included. */
export function useOpenMealsQuery(venueId: string, date: IsoDate): UseQueryResult<Meal[]> {
  return useQuery({
    queryKey: ["live", "openMeals", venueId, date],
    queryFn: async () => (await getOpenMeals({ query: { venueId, date } })).data.meals,
  });
}

/** Sessions with their current capacity, sold-out ones included. */
export function useEventSessionsQuery(search: SessionSearch): UseQueryResult<EventSession[]> {
  return useQuery({
    queryKey: ["live", "eventSessions", search],
    queryFn: async () => (await listEventSessions({ query: search })).data,
  });
}
