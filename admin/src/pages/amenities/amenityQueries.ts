import { listStaffAmenities, type StaffAmenity } from "@meltem/api-client";
import { queryOptions } from "@tanstack/react-query";

export async function loadAmenities(): Promise<StaffAmenity[]> {
  return (await listStaffAmenities()).data;
}

export const amenitiesQuery = queryOptions({
  queryKey: ["staffAmenities"],
  queryFn: loadAmenities,
});
