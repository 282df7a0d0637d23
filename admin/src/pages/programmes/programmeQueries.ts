import { listStaffProgrammes, type StaffProgramme } from "@meltem/api-client";
import { queryOptions } from "@tanstack/react-query";

export async function loadProgrammes(): Promise<StaffProgramme[]> {
  return (await listStaffProgrammes()).data;
}

export const programmesQuery = queryOptions({
  queryKey: ["staffProgrammes"],
  queryFn: loadProgrammes,
});
