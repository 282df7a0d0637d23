import { ProblemException } from "../common/problem.js";
import type { StaffRole } from "../database/schema/staff.js";

export interface Visitor {
  id: string;
  sessionId: string;
}

export interface Staff {
  id: string;
  sessionId: string;
  role: StaffRole;
  /** The venues assigned to a manager or to door staff. Administrators need no assignment. */
  venueIds: string[];
}

declare module "fastify" {
  interface FastifyRequest {
    visitor?: Visitor;
    staff?: Staff;
  }
}

export function hasVenueAccess(staff: Staff, venueId: string): boolean {
  return staff.role === "administrator" || staff.venueIds.includes(venueId);
}

export function assertVenueAccess(staff: Staff, venueId: string): void {
  if (!hasVenueAccess(staff, venueId)) {
    throw new ProblemException("forbidden", `No access to venue ${venueId}`);
  }
}
