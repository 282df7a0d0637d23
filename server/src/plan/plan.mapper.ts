import { addMinutes } from "date-fns/addMinutes";
import type { Locale } from "../database/schema/columns.js";
import type { PlanItemRow } from "../database/schema/plans.js";
import type { PlanDayDetails, PlanItemDetails } from "./plan.repository.js";
import type { PlanDay, PlanItem, SavePlanRequest } from "./plan.schemas.js";

/** A stay appears in the plan as its check-in. */
const CHECK_IN_DURATION_MINUTES = 30;

export function toPlanDay({ date, version, items }: PlanDayDetails, locale: Locale): PlanDay {
  return { date, version, items: items.map(details => toPlanItem(details, locale)) };
}

export function toPlanItemRows(userId: string, { date, items }: SavePlanRequest): PlanItemRow[] {
  return items.map(item => ({
    userId,
    date,
    id: item.id,
    order: item.order,
    startTime: new Date(item.startTime),
    endTime: new Date(item.endTime),
    venueId: item.venueId ?? null,
    bookingId: item.bookingId ?? null,
    eventSessionId: item.eventSessionId ?? null,
  }));
}

function toPlanItem(details: PlanItemDetails, locale: Locale): PlanItem {
  const { item, venue, booking, event, sessionCancelledAt } = details;
  const bookingStatus = booking?.status ?? null;
  return {
    id: item.id,
    startTime: (booking?.startAt ?? item.startTime).toISOString(),
    endTime: getEndTime(details).toISOString(),
    order: item.order,
    venueId: item.venueId,
    bookingId: item.bookingId,
    eventSessionId: item.eventSessionId,
    title: (event?.title ?? venue.name)[locale],
    hostVenueId: venue.id,
    eventId: event?.id ?? null,
    bookingKind: booking?.kind ?? null,
    bookingStatus,
    cancelled:
      bookingStatus === "cancelled" || bookingStatus === "declined" || sessionCancelledAt !== null,
  };
}

function getEndTime({ item, booking }: PlanItemDetails): Date {
  if (booking?.kind === "room") {
    return addMinutes(booking.startAt, CHECK_IN_DURATION_MINUTES);
  }
  return booking?.endAt ?? item.endTime;
}
