import {
  listRoomInventory,
  listStaffRoomTypes,
  type RoomInventory,
  type StaffRoomType,
} from "@meltem/api-client";
import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { DateRange } from "@/domain/dates";
import { getIstanbulDate } from "@/domain/time";
import { getBookableRange } from "./inventory/nights";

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

/** The room types that have no allotment on any bookable night. */
export function useClosedRoomTypes(venueId: string): RoomInventory[] {
  const { data = [] } = useInventoryQuery(venueId, getBookableRange(getIstanbulDate(new Date())));
  return data.filter(({ nights }) => nights.every(night => night.capacity === 0));
}
