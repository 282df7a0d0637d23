import { getStaffBooking, type StaffBookingDetail } from "@meltem/api-client";
import type { QueryKey } from "@tanstack/react-query";
import { queryClient } from "@/core/queryClient";

interface BookingQuery {
  queryKey: QueryKey;
  queryFn: () => Promise<StaffBookingDetail>;
}

export function createBookingQuery(id: string): BookingQuery {
  return {
    queryKey: ["staffBooking", id],
    queryFn: async () => (await getStaffBooking({ path: { id } })).data,
  };
}

/** Also updates the open drawer. */
export function reloadBooking(id: string): Promise<StaffBookingDetail> {
  return queryClient.fetchQuery(createBookingQuery(id));
}
