import { getStopPhoto, type TimelineStop } from "@/domain/plan/timeline";
import { usePlanFormatters } from "@/hooks/formatters";
import type { StopSummaryProps } from "./StopSummary";

/** Returns a function that gives the picture and the two lines of text for a stop. */
export function useDescribeStop(): (stop: TimelineStop) => StopSummaryProps {
  const { formatStopTitle, formatStopSubtitle } = usePlanFormatters();

  return stop => ({
    photo: getStopPhoto(stop),
    title: formatStopTitle(stop),
    subtitle: formatStopSubtitle(stop),
  });
}
