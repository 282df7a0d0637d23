import { Button, Stack } from "@mantine/core";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { useVenueSelection } from "@/hooks/useVenueSelection";
import { venuesQuery } from "@/queries/venueQueries";
import { ActionNotice } from "../ActionNotice";
import { EmptyState } from "../EmptyState";
import { PageHeader } from "../PageHeader";
import { VenueSelect } from "../VenueSelect";
import { VENUE_TYPE_STYLES } from "../venueTypeStyles";

const SECTION_VENUE_TYPES = { rooms: "hotel", tables: "restaurant" } as const;

interface VenueAvailabilityPageProps {
  section: keyof typeof SECTION_VENUE_TYPES;
  renderActions?: (venueId: string) => ReactNode;
  renderContent: (venueId: string) => ReactNode;
}

/** The frame of a page that sets the availability of one hotel or restaurant at a time. */
export function VenueAvailabilityPage({
  section,
  renderActions,
  renderContent,
}: VenueAvailabilityPageProps): ReactElement {
  const { t } = useTranslation();
  const venueType = SECTION_VENUE_TYPES[section];
  const { venues, selectedVenue, selectVenue } = useVenueSelection(venueType);
  return (
    <>
      <PageHeader
        title={t(`shell.sections.${section}`)}
        description={t(`${section}.description`)}
        actions={
          selectedVenue && (
            <>
              <VenueSelect venues={venues} value={selectedVenue.id} onChange={selectVenue} />
              {renderActions?.(selectedVenue.id)}
            </>
          )
        }
      />
      {selectedVenue ? (
        <Stack key={selectedVenue.id}>
          <NotBookableNotice venueId={selectedVenue.id} />
          {renderContent(selectedVenue.id)}
        </Stack>
      ) : (
        <EmptyState
          {...VENUE_TYPE_STYLES[venueType]}
          title={t(`${section}.noVenue.title`)}
          description={t(`${section}.noVenue.description`)}
          action={
            <Button component={Link} to="/venues">
              {t("availability.openVenues")}
            </Button>
          }
        />
      )}
    </>
  );
}

function NotBookableNotice({ venueId }: { venueId: string }): ReactNode {
  const { t } = useTranslation();
  const venue = useQuery(venuesQuery).data?.find(({ id }) => id === venueId);
  if (!venue || venue.bookable) return null;
  return (
    <ActionNotice
      title={t("availability.notBookable.title")}
      description={t("availability.notBookable.description")}
      action={
        <Button component={Link} to={`/venues/${venueId}`} variant="default">
          {t("availability.notBookable.action")}
        </Button>
      }
    />
  );
}
