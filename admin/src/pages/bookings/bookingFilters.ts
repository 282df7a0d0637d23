import { zBookingKind, zBookingStatus } from "@meltem/api-client/zod";
import { z } from "zod";

export const MAX_SEARCH_LENGTH = 100;

/** The filters in the URL. An invalid value counts as absent. */
export const bookingFiltersSchema = z.object({
  search: z.string().trim().min(1).max(MAX_SEARCH_LENGTH).optional().catch(undefined),
  startDate: z.iso.date().optional().catch(undefined),
  endDate: z.iso.date().optional().catch(undefined),
  kind: zBookingKind.optional().catch(undefined),
  status: zBookingStatus.optional().catch(undefined),
  venueId: z.uuid().optional().catch(undefined),
});

export type BookingFilters = z.infer<typeof bookingFiltersSchema>;
export type BookingListQuery = BookingFilters & { order: "asc" | "desc" };

/** Without dates, the list starts at `today`, and a search covers every date, latest first. */
export function toListQuery(filters: BookingFilters, today: string): BookingListQuery {
  if (filters.startDate || filters.endDate) return { ...filters, order: "asc" };
  if (filters.search) return { ...filters, order: "desc" };
  return { ...filters, startDate: today, order: "asc" };
}

/** Like `toListQuery`, but a period without an end is limited to its first day. */
export function toServiceListQuery(filters: BookingFilters, today: string): BookingListQuery {
  const query = toListQuery(filters, today);
  return { ...query, endDate: query.endDate ?? query.startDate, order: "asc" };
}
