import { Button } from "@mantine/core";
import { zEventKind } from "@meltem/api-client/zod";
import { useQuery } from "@tanstack/react-query";
import { Music } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { StatusFilter, TypeFilter } from "@/components/content/filters";
import { ListPage } from "@/components/content/ListPage";
import { VenueSelect } from "@/components/VenueSelect";
import { getEventStatus } from "@/domain/eventStatus";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import { eventsQuery } from "@/queries/eventQueries";
import { EventTable } from "./EventTable";

export function EventsPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(eventsQuery);
  const { venues } = useCurrentMember();
  const [{ type, status, venueId }, updateParameters] = useUrlParameters();
  return (
    <ListPage
      section="events"
      icon={Music}
      query={query}
      creationBlockedReason={
        venues.every(venue => venue.isArchived) ? t("events.needsVenue") : undefined
      }
      creationBlockedAction={
        <Button component={Link} to="/venues">
          {t("events.openVenues")}
        </Button>
      }
      getName={event => event.title}
      filters={
        <>
          <TypeFilter
            options={zEventKind.options.map(value => ({
              value,
              label: t(`catalogue.eventKinds.${value}`),
            }))}
          />
          <StatusFilter />
          <VenueSelect
            clearable
            venues={venues}
            value={venueId ?? null}
            onChange={value => updateParameters({ venueId: value })}
          />
        </>
      }
      matchesFilters={event =>
        (!type || event.kind === type) &&
        (!venueId || event.venueId === venueId) &&
        (!status || getEventStatus(event, venues) === status)
      }
      renderRows={events => <EventTable events={events} />}
    />
  );
}
