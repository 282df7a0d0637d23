import { listStaffMembers, type StaffMember } from "@meltem/api-client";
import { queryOptions } from "@tanstack/react-query";

export async function loadMembers(): Promise<StaffMember[]> {
  return (await listStaffMembers()).data;
}

export const membersQuery = queryOptions({ queryKey: ["staffMembers"], queryFn: loadMembers });
