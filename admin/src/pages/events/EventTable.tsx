import { Badge } from "@mantine/core";
import type { StaffEvent } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BOOKING_KIND_STYLES } from "@/components/bookingKindStyles";
import { ContentStatusBadge } from "@/components/content/ContentStatusBadge";
import { EditLink, RowLink } from "@/components/content/links";
import { type Column, DataTable } from "@/components/DataTable";
import { getEventStatus } from "@/domain/contentStatus";
import { sortByName } from "@/domain/sorting";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useFormatters } from "@/hooks/useFormatters";
import { useLocale } from "@/hooks/useLocale";

export function EventTable({ events }: { events: StaffEvent[] }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDateTime } = useFormatters();
  const { venues } = useCurrentMember();

  function describeKind({ kind, category, boat }: StaffEvent): string {
    if (category) return t(`catalogue.eventCategories.${category}`);
    return boat ? t(`catalogue.boatTypes.${boat.type}`) : t(`catalogue.eventKinds.${kind}`);
  }

  const columns: Column<StaffEvent>[] = [
    {
      header: t("catalogue.eventKinds.event"),
      width: "40%",
      renderCell: ({ id, kind, title, venueId, photos }) => (
        <RowLink
          id={id}
          name={title[locale]}
          caption={venues.find(venue => venue.id === venueId)?.name ?? ""}
          photo={photos[0]}
          {...BOOKING_KIND_STYLES[kind]}
        />
      ),
    },
    { header: t("content.type"), renderCell: describeKind },
    {
      header: t("events.nextSession"),
      renderCell: ({ nextSessionStartsAt }) =>
        nextSessionStartsAt ? (
          formatDateTime(nextSessionStartsAt)
        ) : (
          <Badge color="yellow">{t("events.noSessions")}</Badge>
        ),
    },
    {
      header: t("content.status"),
      renderCell: event => <ContentStatusBadge status={getEventStatus(event, venues)} />,
    },
  ];
  return (
    <DataTable
      label={t("shell.sections.events")}
      columns={columns}
      rows={sortByName(events, event => event.title, locale)}
      renderActions={({ id, title }) => <EditLink id={id} name={title[locale]} />}
    />
  );
}
