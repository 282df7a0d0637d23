import { Button, Card, Group } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import { CalendarClock, Plus } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "@/components/DateField";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { getEventStatus } from "@/domain/contentStatus";
import { addDays } from "@/domain/time";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useDateSelection } from "@/hooks/useDateSelection";
import { useFormatters } from "@/hooks/useFormatters";
import { useLocale } from "@/hooks/useLocale";
import { CreateSessionsDialog } from "./CreateSessionsDialog";
import { EventSelect, type EventSelection } from "./EventSelect";
import { SessionTable } from "./SessionTable";
import { loadSessions, MAX_RANGE_DAYS } from "./sessionQueries";

export function EventSessions({ events, event }: EventSelection): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDate } = useFormatters();
  const { venues } = useCurrentMember();
  const { date, editableDate, selectDate } = useDateSelection();
  const [isCreating, setIsCreating] = useState(false);
  const query = useQuery({
    queryKey: ["staffEventSessions", event.id, date],
    queryFn: () => loadSessions(event.id, date),
  });
  const addButton = (
    <Button
      w={{ base: "100%", xs: "auto" }}
      leftSection={<Plus size={18} />}
      onClick={() => setIsCreating(true)}
    >
      {t("sessions.create.action")}
    </Button>
  );

  function revealDate(sessionDate: string): void {
    if (sessionDate < date || sessionDate > addDays(date, MAX_RANGE_DAYS)) selectDate(sessionDate);
  }

  return (
    <>
      <Card padding="md">
        <Group gap="sm" align="flex-end">
          <EventSelect events={events} event={event} />
          <DateField
            label={t("sessions.from")}
            flex="1 1 10rem"
            value={date}
            onChange={selectDate}
          />
          {addButton}
        </Group>
      </Card>
      {getEventStatus(event, venues) === "archived" && (
        <Notice tone="warning">{t("content.archive.notice")}</Notice>
      )}
      <QueryView query={query}>
        {sessions =>
          sessions.length === 0 ? (
            <EmptyState
              icon={CalendarClock}
              color="pink"
              title={t("sessions.empty.title")}
              description={t("sessions.empty.description", { date: formatDate(date) })}
              action={addButton}
            />
          ) : (
            <SessionTable key={`${event.id} ${date}`} event={event} sessions={sessions} />
          )
        }
      </QueryView>
      {isCreating && (
        <CreateSessionsDialog
          eventId={event.id}
          eventTitle={event.title[locale]}
          initialDate={editableDate}
          template={query.data?.at(-1)}
          onCreate={revealDate}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
