import { Select, SimpleGrid } from "@mantine/core";
import { createVenue, type StaffVenue, updateVenue } from "@meltem/api-client";
import { zUpdateVenueRequest, zVenueType } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { ContactFields } from "@/forms/ContactFields";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import { LocationSection } from "@/forms/location/LocationSection";
import { PageForm } from "@/forms/PageForm";
import { PhotoEditor } from "@/forms/photos/PhotoEditor";
import { useContentForm } from "@/forms/useContentForm";
import { loadVenues } from "@/queries/venueQueries";
import { ExceptionsSection } from "./hours/ExceptionsSection";
import { WeeklyHoursSection } from "./hours/WeeklyHoursSection";
import { ListingSection } from "./ListingSection";
import { VenueTypeSection } from "./VenueTypeSection";
import { EMPTY_VENUE, toVenueRequest, toVenueValues } from "./venueValues";

export function VenueForm({ venue }: { venue: StaffVenue | undefined }): ReactElement {
  const { t } = useTranslation();
  const form = useContentForm({
    row: venue,
    schema: zUpdateVenueRequest,
    emptyValues: EMPTY_VENUE,
    toValues: toVenueValues,
    toRequest: toVenueRequest,
    createRow: createVenue<true>,
    updateRow: updateVenue<true>,
    loadRows: loadVenues,
  });
  return (
    <PageForm form={form}>
      <SectionCard title={t("content.details")} description={t("content.detailsDescription")}>
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <Select
            label={t("content.type")}
            description={venue?.hasInventory && t("venues.typeLocked")}
            disabled={venue?.hasInventory && form.values.type === venue.type}
            data={zVenueType.options.map(value => ({
              value,
              label: t(`catalogue.venueTypes.${value}`),
            }))}
            {...form.getInputProps("type")}
          />
        </SimpleGrid>
        <LocalizedTextInput form={form} path="name" label={t("content.name")} />
        <LocalizedTextInput
          form={form}
          path="description"
          label={t("content.description")}
          minRows={3}
        />
        <ContactFields form={form} />
      </SectionCard>
      <VenueTypeSection form={form} />
      <PhotoEditor form={form} />
      <ListingSection form={form} />
      <WeeklyHoursSection form={form} />
      <ExceptionsSection form={form} />
      <LocationSection form={form} />
    </PageForm>
  );
}
