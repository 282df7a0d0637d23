import type { Venue } from "@meltem/api-client";
import type { TFunction } from "i18next";
import { createBookingFormatters } from "../bookings/bookingFormatters";
import { getBoardingTime } from "../events/sessions";
import type { Formatters } from "../formatters";
import { joinFacts } from "../joinFacts";
import type { IsoDate } from "../time";
import { listOpeningPeriods } from "../venues/openingHours";
import { listVenueTags } from "../venues/venueLabels";
import type { Overlap } from "./items";
import type { TimeRange } from "./minuteRange";
import {
  isGapTooShort,
  isStopActive,
  type Leg,
  sumWalkMinutes,
  type TimelineStop,
} from "./timeline";

export interface PlanFormatters {
  /** "10:30–11:45" */
  formatTimes(times: TimeRange): string;
  /** "Lunch at Forno Blu" or "Paint a Clay Fish" */
  formatStopTitle(stop: TimelineStop): string;
  /** "Table for 4" or "Minik Atölye · 2 children" */
  formatStopSubtitle(stop: TimelineStop): string;
  /** "4 min walk · step-free"; undefined while the map is missing. */
  formatLeg(leg: Leg): string | undefined;
  /** "4 stops · 15 min on foot" */
  formatSummary(stops: TimelineStop[]): string;
  /** "Keten (12:00–13:00) overlaps Telve (12:30–13:30)." */
  formatOverlap(overlap: Overlap): string;
  /** Says that `venue` is closed, with its hours on `date`. */
  formatClosedWarning(venue: Venue, date: IsoDate): string;
  /** The day as plain text, for a message. */
  formatShareText(date: IsoDate, stops: TimelineStop[]): string;
}

export function createPlanFormatters(formatters: Formatters, t: TFunction): PlanFormatters {
  const { formatParty } = createBookingFormatters(formatters, t);
  const { formatDuration, formatLongDate, formatTimeRange } = formatters;

  function formatTimes({ startTime, endTime }: TimeRange): string {
    return formatTimeRange(startTime, endTime);
  }

  function formatStopTitle({ item, reservation }: TimelineStop): string {
    if (item.bookingKind === "room") return t("plan.stop.checkInAt", { name: item.title });
    if (!reservation?.meal) return item.title;
    const meal = t(`catalogue.meals.${reservation.meal}`);
    return t("plan.stop.mealAt", { meal, name: item.title });
  }

  function formatStopSubtitle({ item, venue, event, reservation }: TimelineStop): string {
    if (reservation?.meal) return t("plan.stop.tableFor", { guests: reservation.guests });
    const party = reservation && formatParty(reservation);
    if (!event)
      return joinFacts(party ?? (venue && listVenueTags(venue, t)[0]), venue?.locationName);
    if (!event.boat) return joinFacts(venue?.name, party);
    const time = getBoardingTime(item.startTime, event.boat);
    return joinFacts(venue?.name, t("plan.stop.boardingAt", { time }));
  }

  function formatLeg(leg: Leg): string | undefined {
    const { walk } = leg;
    if (walk.status === "unknown") return undefined;
    if (walk.status === "noRoute") {
      return t(walk.stepFree ? "plan.walk.noStepFreeRoute" : "plan.walk.noRoute");
    }
    const duration = formatDuration(Math.max(1, walk.minutes));
    if (isGapTooShort(leg)) {
      const key = leg.gapMinutes === 0 ? "plan.walk.noGap" : "plan.walk.shortGap";
      return t(key, { duration, gap: formatDuration(leg.gapMinutes) });
    }
    return t(walk.stepFree ? "plan.walk.stepFree" : "plan.walk.duration", { duration });
  }

  function formatSummary(stops: TimelineStop[]): string {
    const stopCount = t("plan.stopCount", { count: stops.filter(isStopActive).length });
    const walkMinutes = sumWalkMinutes(stops);
    if (walkMinutes === 0) return stopCount;
    return joinFacts(stopCount, t("plan.walk.total", { duration: formatDuration(walkMinutes) }));
  }

  function formatOverlap(overlap: Overlap): string {
    const [first, second] = overlap.map(item => `${item.title} (${formatTimes(item)})`);
    return t("plan.overlap.pair", { first, second });
  }

  function formatClosedWarning(venue: Venue, date: IsoDate): string {
    const periods = listOpeningPeriods(venue, date);
    if (periods.length === 0) return t("plan.closed.allDay");
    const hours = periods.map(({ opens, closes }) => `${opens}–${closes}`).join(", ");
    return t("plan.closed.outsideHours", { hours });
  }

  function listShareLines(stop: TimelineStop): string[] {
    const { item, venue, event, leg } = stop;
    const location = event ? venue?.name : venue?.locationName;
    const stopLine = `${formatTimes(item)} ${joinFacts(formatStopTitle(stop), location)}`;
    const walkLine = leg && formatLeg(leg);
    return walkLine ? [stopLine, `  ${walkLine}`] : [stopLine];
  }

  function formatShareText(date: IsoDate, stops: TimelineStop[]): string {
    const heading = t("plan.shareHeading", { date: formatLongDate(date) });
    return [heading, "", ...stops.filter(isStopActive).flatMap(listShareLines)].join("\n");
  }

  return {
    formatTimes,
    formatStopTitle,
    formatStopSubtitle,
    formatLeg,
    formatSummary,
    formatOverlap,
    formatClosedWarning,
    formatShareText,
  };
}
