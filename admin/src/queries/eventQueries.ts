import { listStaffEvents, type StaffEvent } from "@meltem/api-client";
import { queryOptions } from "@tanstack/react-query";

export async function loadEvents(): Promise<StaffEvent[]> {
  return (await listStaffEvents()).data;
}

export const eventsQuery = queryOptions({ queryKey: ["staffEvents"], queryFn: loadEvents });
