import {
  listRoomInventory,
  listStaffRoomTypes,
  type RoomInventory,
  type StaffRoomType,
} from "@meltem/api-client";
import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { DateRange } from "@/domain/dates";

export async function loadRoomTypes(venueId: string): Promise<StaffRoomType[]> {
  return (await listStaffRoomTypes({ query: { venueId } })).data;
}

export function useRoomTypesQuery(venueId: string): UseQueryResult<StaffRoomType[]> {
  return useQuery({ queryKey: ["staffRoomTypes", venueId], queryFn: () => loadRoomTypes(venueId) });
}

/** Keeps the previous range's data while a new range loads. */
export function useInventoryQuery(
  venueId: string,
  { startDate, endDate }: DateRange,
): UseQueryResult<RoomInventory[]> {
  const query = { venueId, startDate, endDate };
  return useQuery({
    queryKey: ["roomInventory", query],
    queryFn: async () => (await listRoomInventory({ query })).data,
    placeholderData: keepPreviousData,
  });
}
