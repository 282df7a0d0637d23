import type { Booking, EventSession } from "@meltem/api-client";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import {
  findDefaultSession,
  listUpcomingSessions,
  releaseOwnCapacity,
  type ScheduledSession,
  toLiveSession,
  toScheduledSession,
} from "@/domain/events/sessions";
import { addDays, getIstanbulDate, type IsoDate } from "@/domain/time";
import { useEventSessionsQuery } from "@/hooks/availability";
import { useEventScheduleQuery } from "@/hooks/eventSchedule";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useNow } from "@/hooks/useNow";

/** The widest range that `GET /event-sessions` accepts. */
const SESSION_DAYS_AHEAD = 366;

interface SessionSelectionOptions {
  eventId: string;
  routeParams: { sessionId?: string };
  guestCount: number;
  /** The booking that is being changed. */
  booking: Booking | undefined;
}

export interface SessionSelection {
  query: UseQueryResult<EventSession[]>;
  /** Upcoming; from the saved schedule if `query` gave none. Undefined if neither has loaded. */
  sessions: ScheduledSession[] | undefined;
  session: ScheduledSession | undefined;
  date: IsoDate | undefined;
  /** The chosen session has started, or was cancelled. */
  isChoiceUnavailable: boolean;
  selectSession(session: ScheduledSession): void;
  selectDate(date: IsoDate): void;
}

function useUpcomingSessions(
  eventId: string,
  booking: Booking | undefined,
): Pick<SessionSelection, "query" | "sessions"> {
  const now = useNow();
  const isOffline = useIsOffline();
  const startDate = getIstanbulDate(now);
  const query = useEventSessionsQuery({
    eventId,
    startDate,
    endDate: addDays(startDate, SESSION_DAYS_AHEAD),
  });
  const schedule = useEventScheduleQuery().data;
  const { data: liveSessions, isLoading } = query;
  const isCapacityCurrent = !isOffline && !query.isError;

  const sessions = useMemo(() => {
    if (isLoading) return undefined;
    const allSessions = liveSessions
      ? releaseOwnCapacity(liveSessions, booking).map(
          isCapacityCurrent ? toLiveSession : toScheduledSession,
        )
      : schedule?.filter(session => session.eventId === eventId);
    return allSessions && listUpcomingSessions(allSessions, now);
  }, [isLoading, liveSessions, booking, isCapacityCurrent, schedule, eventId, now]);

  return { query, sessions };
}

export function useSessionSelection({
  eventId,
  routeParams,
  guestCount,
  booking,
}: SessionSelectionOptions): SessionSelection {
  const { query, sessions } = useUpcomingSessions(eventId, booking);
  const [choice, setChoice] = useState<{ sessionId?: string; date?: IsoDate }>({
    sessionId: routeParams.sessionId ?? booking?.refId,
  });
  const session = sessions?.find(({ id }) => id === choice.sessionId);

  // A link can name a session while the screen is open, such as an alert that places are free.
  const { refetch } = query;
  useEffect(() => {
    if (!routeParams.sessionId) return;
    setChoice({ sessionId: routeParams.sessionId });
    refetch({ cancelRefetch: false });
  }, [routeParams, refetch]);

  function selectSession({ id, date }: ScheduledSession): void {
    setChoice({ sessionId: id, date });
  }

  function selectDate(date: IsoDate): void {
    const daySessions = sessions?.filter(candidate => candidate.date === date) ?? [];
    setChoice({ date, sessionId: findDefaultSession(daySessions, guestCount)?.id });
  }

  // The default is stored, not derived, so the selection never moves when that session sells out.
  if (sessions && !choice.sessionId && !choice.date) {
    const defaultSession = findDefaultSession(sessions, guestCount);
    if (defaultSession) selectSession(defaultSession);
  }

  return {
    query,
    sessions,
    session,
    date: session?.date ?? choice.date,
    isChoiceUnavailable: Boolean(sessions && choice.sessionId && !session),
    selectSession,
    selectDate,
  };
}
