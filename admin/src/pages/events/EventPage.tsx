import { Button } from "@mantine/core";
import { archiveEvent, deleteEvent, restoreEvent, type StaffEvent } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import { CalendarClock } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { ContentActions } from "@/components/content/ContentActions";
import { EditorPage } from "@/components/content/EditorPage";
import { NextStepNotice } from "@/components/content/NextStepNotice";
import { Notice } from "@/components/Notice";
import { getSessionsPath } from "@/core/paths";
import { getEventStatus } from "@/domain/contentStatus";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useLocale } from "@/hooks/useLocale";
import { eventsQuery } from "@/queries/eventQueries";
import { EventForm } from "./EventForm";

export function EventPage(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = useQuery(eventsQuery);
  return (
    <EditorPage
      query={query}
      sectionTitle={t("shell.sections.events")}
      newTitle={t("events.new")}
      getTitle={event => event.title[locale]}
      renderActions={({ id, title, archivedAt }) => (
        <>
          <Button
            component={Link}
            to={getSessionsPath(id)}
            variant="default"
            leftSection={<CalendarClock size={18} />}
          >
            {t("shell.sections.sessions")}
          </Button>
          <ContentActions
            name={title[locale]}
            listPath="/events"
            deleteWarning={t("events.deleteWarning")}
            deleteRow={() => deleteEvent({ path: { id } })}
            archiving={{
              isArchived: archivedAt !== null,
              archiveRow: () => archiveEvent({ path: { id } }),
              restoreRow: () => restoreEvent({ path: { id } }),
            }}
          />
        </>
      )}
      renderForm={event => (
        <>
          {event && <EventNotice event={event} />}
          <EventForm event={event} />
        </>
      )}
    />
  );
}

function EventNotice({ event }: { event: StaffEvent }): ReactNode {
  const { t } = useTranslation();
  const { venues } = useCurrentMember();
  if (getEventStatus(event, venues) === "archived") {
    return (
      <Notice tone="warning">
        {event.archivedAt ? t("content.archive.notice") : t("events.venueArchived")}
      </Notice>
    );
  }
  if (event.nextSessionStartsAt) return null;
  return (
    <NextStepNotice
      icon={CalendarClock}
      title={t("events.nextStep.title")}
      description={t("events.nextStep.description")}
      actionLabel={t("events.nextStep.action")}
      path={getSessionsPath(event.id)}
    />
  );
}
