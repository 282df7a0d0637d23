import { getStaffDestination, type StaffDestination } from "@meltem/api-client";
import { queryOptions } from "@tanstack/react-query";

export async function loadDestination(): Promise<StaffDestination> {
  return (await getStaffDestination()).data;
}

export const destinationQuery = queryOptions({
  queryKey: ["staffDestination"],
  queryFn: loadDestination,
});
