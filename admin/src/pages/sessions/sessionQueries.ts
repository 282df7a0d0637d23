import { listStaffEventSessions, type StaffEventSession } from "@meltem/api-client";
import { addDays } from "@/domain/time";

/** The longest range that the server lists or creates sessions for. */
export const MAX_RANGE_DAYS = 366;

export async function loadSessions(
  eventId: string,
  startDate: string,
): Promise<StaffEventSession[]> {
  const endDate = addDays(startDate, MAX_RANGE_DAYS);
  return (await listStaffEventSessions({ query: { eventId, startDate, endDate } })).data;
}
