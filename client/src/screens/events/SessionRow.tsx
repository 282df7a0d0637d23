import type { Event } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CapacityBadge } from "@/components/event/CapacityBadge";
import { NotifyMeButton } from "@/components/notifications/NotifyMeButton";
import { formatCapacity } from "@/domain/events/eventLabels";
import { getBoardingTime, isSoldOut, type ScheduledSession } from "@/domain/events/sessions";
import { joinFacts } from "@/domain/joinFacts";
import { useFormatters } from "@/hooks/formatters";
import { ChoiceCard } from "@/ui/components/ChoiceCard";
import { joinLabels } from "@/ui/joinLabels";

type SessionRowProps = {
  event: Event;
  session: ScheduledSession;
  guestCount: number;
  showsDate: boolean;
  /** The booking that is being changed is in this session. */
  isBooked: boolean;
  selected: boolean;
  onPress(): void;
};

export function SessionRow({
  event: { boat },
  session,
  guestCount,
  showsDate,
  isBooked,
  selected,
  onPress,
}: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatTimeRange } = useFormatters();
  const date = formatLongDate(session.date);
  const times = formatTimeRange(session.startsAt, session.endsAt);
  const boardingTime = boat && getBoardingTime(session.startsAt, boat);
  const details = [
    boardingTime ? t("events.boat.boardingTime", { time: boardingTime }) : undefined,
    isBooked ? t("events.sessions.booked") : undefined,
  ];

  return (
    <ChoiceCard
      title={showsDate ? date : times}
      subtitle={joinFacts(showsDate ? times : undefined, ...details)}
      aria-label={joinLabels(date, times, ...details, formatCapacity(session.remainingCapacity, t))}
      trailing={<CapacityBadge remainingCapacity={session.remainingCapacity} />}
      action={
        isSoldOut(session) && (
          <NotifyMeButton
            request={{ kind: "session", sessionId: session.id, quantity: guestCount }}
            subject={joinLabels(date, times)}
          />
        )
      }
      selected={selected}
      disabled={isSoldOut(session)}
      onPress={onPress}
    />
  );
}
