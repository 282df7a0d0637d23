import { zVenueType } from "@meltem/api-client/zod";
import { useQuery } from "@tanstack/react-query";
import { Store } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusFilter, TypeFilter } from "@/components/content/filters";
import { ListPage } from "@/components/content/ListPage";
import { getContentStatus } from "@/domain/contentStatus";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import { venuesQuery } from "@/queries/venueQueries";
import { VenueTable } from "./VenueTable";

export function VenuesPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(venuesQuery);
  const [{ type, status }] = useUrlParameters();
  const isAdministrator = useCurrentMember().role === "administrator";
  return (
    <ListPage
      section="venues"
      icon={Store}
      query={query}
      creationBlockedReason={isAdministrator ? undefined : t("venues.noneAssigned")}
      getName={venue => venue.name}
      filters={
        <>
          <TypeFilter
            options={zVenueType.options.map(value => ({
              value,
              label: t(`catalogue.venueTypes.${value}`),
            }))}
          />
          <StatusFilter />
        </>
      }
      matchesFilters={venue =>
        (!type || venue.type === type) && (!status || getContentStatus(venue) === status)
      }
      renderRows={venues => <VenueTable venues={venues} />}
    />
  );
}
