import { Button } from "@mantine/core";
import { archiveVenue, deleteVenue, restoreVenue, type StaffVenue } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link, useParams } from "react-router";
import { ContentActions } from "@/components/content/ContentActions";
import { EditorPage } from "@/components/content/EditorPage";
import { NextStepNotice } from "@/components/content/NextStepNotice";
import { Notice } from "@/components/Notice";
import { UnavailablePage } from "@/components/UnavailablePage";
import { VENUE_TYPE_STYLES } from "@/components/venueTypeStyles";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useLocale } from "@/hooks/useLocale";
import { venuesQuery } from "@/queries/venueQueries";
import { findInventoryPage } from "./inventoryPage";
import { VenueForm } from "./VenueForm";

export function VenuePage(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = useQuery(venuesQuery);
  const { id } = useParams();
  const { role } = useCurrentMember();
  if (!id && role !== "administrator") return <UnavailablePage reason="forbidden" />;

  return (
    <EditorPage
      query={query}
      sectionTitle={t("shell.sections.venues")}
      newTitle={t("venues.new")}
      getTitle={venue => venue.name[locale]}
      renderActions={venue => <VenueActions venue={venue} />}
      renderForm={venue => (
        <>
          {venue && <VenueNotice venue={venue} />}
          <VenueForm venue={venue} />
        </>
      )}
    />
  );
}

function VenueActions({ venue }: { venue: StaffVenue }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { role } = useCurrentMember();
  const inventoryPage = findInventoryPage(venue);
  const { icon: Icon } = VENUE_TYPE_STYLES[venue.type];
  const path = { id: venue.id };
  return (
    <>
      {inventoryPage && (
        <Button
          component={Link}
          to={inventoryPage.path}
          variant="default"
          leftSection={<Icon size={18} />}
        >
          {t(`shell.sections.${inventoryPage.section}`)}
        </Button>
      )}
      {role === "administrator" && (
        <ContentActions
          name={venue.name[locale]}
          listPath="/venues"
          deleteWarning={t("venues.deleteWarning")}
          deleteRow={() => deleteVenue({ path })}
          archiving={{
            isArchived: venue.archivedAt !== null,
            archiveRow: () => archiveVenue({ path }),
            restoreRow: () => restoreVenue({ path }),
          }}
        />
      )}
    </>
  );
}

function VenueNotice({ venue }: { venue: StaffVenue }): ReactNode {
  const { t } = useTranslation();
  if (venue.archivedAt) return <Notice tone="warning">{t("content.archive.notice")}</Notice>;

  const inventoryPage = findInventoryPage(venue);
  if (!inventoryPage || !venue.bookable || venue.hasInventory) return null;
  const { section, path } = inventoryPage;
  return (
    <NextStepNotice
      icon={VENUE_TYPE_STYLES[venue.type].icon}
      title={t(`venues.nextStep.${section}.title`)}
      description={t(`venues.nextStep.${section}.description`)}
      actionLabel={t(`venues.nextStep.${section}.action`)}
      path={path}
    />
  );
}
