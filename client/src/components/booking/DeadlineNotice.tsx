import type { BookingKind } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getChangeDeadline, hasDeadlinePassed } from "@/domain/bookings/bookingRules";
import type { Instant } from "@/domain/time";
import { useDestinationQuery } from "@/hooks/catalogue";
import { useBookingFormatters } from "@/hooks/formatters";
import { useNow } from "@/hooks/useNow";
import { Notice } from "@/ui/components/Notice";

type DeadlineNoticeProps = { kind: BookingKind; startAt: Instant };

/** For the confirm step: where the visitor pays, and until when they can change their mind. */
export function DeadlineNotice({ kind, startAt }: DeadlineNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDeadline } = useBookingFormatters();
  const now = useNow();
  const limits = useDestinationQuery().data?.limits;
  if (!limits) return null;

  const payment = t("bookings.payment", { context: kind });
  const deadline = getChangeDeadline(kind, startAt, limits);

  if (hasDeadlinePassed(deadline, now)) {
    return <Notice tone="warning" message={`${payment} ${t("bookings.deadline.alreadyPassed")}`} />;
  }
  return <Notice message={`${payment} ${formatDeadline(deadline, now)}`} />;
}
