import { listStaffVenues, type StaffVenue } from "@meltem/api-client";
import { queryOptions } from "@tanstack/react-query";

export async function loadVenues(): Promise<StaffVenue[]> {
  return (await listStaffVenues()).data;
}

export const venuesQuery = queryOptions({ queryKey: ["staffVenues"], queryFn: loadVenues });
