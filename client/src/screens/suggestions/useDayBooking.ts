import { type BookedPlan, type BookPlanRequest, bookPlan } from "@meltem/api-client";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOpenPlan } from "@/hooks/navigation";
import { useStorePlanDay } from "@/hooks/plan";
import { type ConfirmFlow, useConfirmFlow } from "@/hooks/useConfirmFlow";
import { ApiError, isRetryableError } from "@/services/ApiError";
import { showToast } from "@/ui/showToast";

export interface DayBooking {
  flow: ConfirmFlow<BookPlanRequest>;
  /** The session or table slot for which the last request was refused. */
  refusedStopId: string | undefined;
  /** Every session and table slot that has been refused on this screen. */
  refusedStopIds: string[];
  /** True if the server has, or may have, booked the day. */
  mayBeBooked: boolean;
}

function getRefusedStopId(error: Error | null): string | undefined {
  return error instanceof ApiError ? error.problem?.refId : undefined;
}

export function useDayBooking(): DayBooking {
  const { t } = useTranslation();
  const openPlan = useOpenPlan();
  const storePlanDay = useStorePlanDay();
  const [refusedStopIds, setRefusedStopIds] = useState<string[]>([]);
  const [isBooked, setIsBooked] = useState(false);

  function showBookedDay({ day, bookings }: BookedPlan): void {
    setIsBooked(true);
    storePlanDay(day);
    openPlan(day.date);
    showToast({ message: t(bookings.length > 0 ? "suggestions.book.booked" : "plan.saved") });
  }

  function recordRefusal(error: Error): void {
    const stopId = getRefusedStopId(error);
    if (stopId) setRefusedStopIds(ids => [...ids, stopId]);
  }

  const flow = useConfirmFlow({
    signInReason: "plan",
    sendRequest: async (body: BookPlanRequest, headers) => (await bookPlan({ body, headers })).data,
    getBookings: result => result.bookings,
    onSuccess: showBookedDay,
    onError: recordRefusal,
  });
  const isOutcomeUnknown = flow.isPending || (flow.error !== null && isRetryableError(flow.error));

  return {
    flow,
    refusedStopId: getRefusedStopId(flow.error),
    refusedStopIds,
    mayBeBooked: isBooked || isOutcomeUnknown,
  };
}
