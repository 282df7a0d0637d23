import type { StaffRole } from "@meltem/api-client";

/** In ascending order of permissions. */
export const STAFF_ROLES: StaffRole[] = ["door", "manager", "administrator"];

export function hasMinimumRole(role: StaffRole, minimumRole: StaffRole): boolean {
  return STAFF_ROLES.indexOf(role) >= STAFF_ROLES.indexOf(minimumRole);
}
