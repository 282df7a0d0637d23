import { Button } from "@mantine/core";
import { zEventKind } from "@meltem/api-client/zod";
import { useQuery } from "@tanstack/react-query";
import { Music } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { StatusFilter, TypeFilter } from "@/components/content/filters";
import { ListPage } from "@/components/content/ListPage";
import { VenueFilter } from "@/components/VenueFilter";
import { getEventStatus } from "@/domain/contentStatus";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import { useVenueFilter } from "@/hooks/useVenueFilter";
import { eventsQuery } from "@/queries/eventQueries";
import { EventTable } from "./EventTable";

export function EventsPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(eventsQuery);
  const { venues } = useCurrentMember();
  const [{ type, status }] = useUrlParameters();
  const { venueId } = useVenueFilter();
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
          {t("availability.openVenues")}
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
          <VenueFilter />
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
