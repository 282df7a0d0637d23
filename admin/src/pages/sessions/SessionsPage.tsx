import { Button } from "@mantine/core";
import type { StaffEvent } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import { Ticket } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { EmptyState } from "@/components/EmptyState";
import { PageHeader } from "@/components/PageHeader";
import { QueryView } from "@/components/QueryView";
import { sortByName } from "@/domain/sorting";
import { useLocale } from "@/hooks/useLocale";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import { eventsQuery } from "@/queries/eventQueries";
import { EventSessions } from "./EventSessions";

export function SessionsPage(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = useQuery(eventsQuery);
  const [{ eventId }] = useUrlParameters();

  function renderEvents(unsortedEvents: StaffEvent[]): ReactElement {
    const events = sortByName(unsortedEvents, ({ title }) => title, locale);
    const defaultEvent = events.find(({ archivedAt }) => !archivedAt) ?? events[0];
    const event = events.find(({ id }) => id === eventId) ?? defaultEvent;
    if (event) return <EventSessions events={events} event={event} />;
    return (
      <EmptyState
        icon={Ticket}
        color="pink"
        title={t("events.empty.title")}
        description={t("sessions.noEvents.description")}
        action={
          <Button component={Link} to="/events">
            {t("sessions.noEvents.action")}
          </Button>
        }
      />
    );
  }

  return (
    <>
      <PageHeader title={t("shell.sections.sessions")} description={t("sessions.description")} />
      <QueryView query={query}>{renderEvents}</QueryView>
    </>
  );
}
