import type { Venue } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type TimeRange, toMinuteRange, toTimeRange } from "@/domain/plan/minuteRange";
import { isClosedDuring } from "@/domain/plan/visitTimes";
import type { IsoDate } from "@/domain/time";
import { usePlanFormatters } from "@/hooks/formatters";
import { Notice } from "@/ui/components/Notice";
import { TimeRangePicker } from "./TimeRangePicker";

type VisitTimeFieldsProps = {
  date: IsoDate;
  venue: Venue | undefined;
  value: TimeRange;
  onChange(value: TimeRange): void;
};

/** The start and end of a visit, with a warning if the venue is closed then. */
export function VisitTimeFields({
  date,
  venue,
  value,
  onChange,
}: VisitTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatClosedWarning } = usePlanFormatters();

  return (
    <>
      <TimeRangePicker
        keepsDuration
        date={date}
        labels={{ startMinute: t("plan.time.start"), endMinute: t("plan.time.end") }}
        value={toMinuteRange(date, value)}
        onChange={range => onChange(toTimeRange(date, range))}
      />
      {venue && isClosedDuring(venue, value) && (
        <Notice tone="warning" message={formatClosedWarning(venue, date)} />
      )}
    </>
  );
}
