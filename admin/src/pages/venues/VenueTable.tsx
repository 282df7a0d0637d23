import { Badge, Group } from "@mantine/core";
import type { StaffVenue } from "@meltem/api-client";
import { Star } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContentStatusBadge } from "@/components/content/ContentStatusBadge";
import { EditLink, RowLink } from "@/components/content/links";
import { type Column, DataTable } from "@/components/DataTable";
import { VENUE_TYPE_STYLES } from "@/components/venueTypeStyles";
import { sortByName } from "@/domain/sorting";
import { useLocale } from "@/hooks/useLocale";
import { findInventoryPage } from "./inventoryPage";

export function VenueTable({ venues }: { venues: StaffVenue[] }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const columns: Column<StaffVenue>[] = [
    {
      header: t("common.venue"),
      width: "46%",
      renderCell: ({ id, type, name, locationName, photos }) => (
        <RowLink
          id={id}
          name={name[locale]}
          caption={locationName[locale]}
          photo={photos[0]}
          {...VENUE_TYPE_STYLES[type]}
        />
      ),
    },
    { header: t("content.type"), renderCell: ({ type }) => t(`catalogue.venueTypes.${type}`) },
    { header: t("content.status"), renderCell: venue => <VenueStatus venue={venue} /> },
  ];
  return (
    <DataTable
      label={t("shell.sections.venues")}
      columns={columns}
      rows={sortByName(venues, venue => venue.name, locale)}
      renderActions={({ id, name }) => <EditLink id={id} name={name[locale]} />}
    />
  );
}

function VenueStatus({ venue }: { venue: StaffVenue }): ReactElement {
  const { t } = useTranslation();
  if (venue.archivedAt) return <ContentStatusBadge status="archived" />;

  const section = findInventoryPage(venue)?.section;
  return (
    <Group gap={6}>
      <ContentStatusBadge status="published" />
      {venue.featured && <Badge leftSection={<Star size={13} />}>{t("venues.featured")}</Badge>}
      {section && !venue.bookable && <Badge color="yellow">{t("venues.bookingsOff")}</Badge>}
      {section && venue.bookable && !venue.hasInventory && (
        <Badge color="yellow">{t(`venues.nextStep.${section}.badge`)}</Badge>
      )}
    </Group>
  );
}
