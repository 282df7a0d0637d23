import {
  getTableSchedule,
  listStaffTableSlots,
  type StaffTableSchedule,
  type StaffTableSlot,
} from "@meltem/api-client";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";

export interface ScheduleProps {
  venueId: string;
  schedule: StaffTableSchedule;
}

export async function loadSchedule(venueId: string): Promise<StaffTableSchedule> {
  return (await getTableSchedule({ path: { venueId } })).data;
}

export function useScheduleQuery(venueId: string): UseQueryResult<StaffTableSchedule> {
  return useQuery({ queryKey: ["tableSchedule", venueId], queryFn: () => loadSchedule(venueId) });
}

export function useSlotsQuery(venueId: string, date: string): UseQueryResult<StaffTableSlot[]> {
  return useQuery({
    queryKey: ["staffTableSlots", venueId, date],
    queryFn: async () => (await listStaffTableSlots({ query: { venueId, date } })).data,
  });
}
