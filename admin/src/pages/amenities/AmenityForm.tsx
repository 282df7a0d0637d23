import { Select, SimpleGrid } from "@mantine/core";
import {
  type AmenityKind,
  createAmenity,
  type StaffAmenity,
  updateAmenity,
} from "@meltem/api-client";
import { zAmenityKind, zUpdateAmenityRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import { EMPTY_TEXT } from "@/forms/localizedText";
import type { PositionValues } from "@/forms/location/LocationPicker";
import { LocationSection } from "@/forms/location/LocationSection";
import { PageForm } from "@/forms/PageForm";
import { useContentForm } from "@/forms/useContentForm";
import { loadAmenities } from "./amenityQueries";

interface AmenityValues
  extends PositionValues,
    Omit<StaffAmenity, "id" | "kind" | keyof PositionValues> {
  kind: AmenityKind | null;
}

const EMPTY_AMENITY: AmenityValues = {
  kind: null,
  title: EMPTY_TEXT,
  hours: EMPTY_TEXT,
  note: EMPTY_TEXT,
  lat: null,
  lon: null,
  level: 0,
  locationName: EMPTY_TEXT,
  version: 0,
};

export function AmenityForm({ amenity }: { amenity: StaffAmenity | undefined }): ReactElement {
  const { t } = useTranslation();
  const form = useContentForm({
    row: amenity,
    schema: zUpdateAmenityRequest,
    emptyValues: EMPTY_AMENITY,
    toValues: (row): AmenityValues => row,
    createRow: createAmenity<true>,
    updateRow: updateAmenity<true>,
    loadRows: loadAmenities,
  });
  return (
    <PageForm form={form}>
      <SectionCard title={t("content.details")} description={t("content.detailsDescription")}>
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <Select
            label={t("content.type")}
            placeholder={t("amenities.chooseKind")}
            data={zAmenityKind.options.map(value => ({
              value,
              label: t(`catalogue.amenityKinds.${value}`),
            }))}
            {...form.getInputProps("kind")}
          />
        </SimpleGrid>
        <LocalizedTextInput form={form} path="title" label={t("content.name")} />
        <LocalizedTextInput form={form} path="hours" label={t("amenities.hours")} />
        <LocalizedTextInput form={form} path="note" label={t("amenities.note")} minRows={2} />
      </SectionCard>
      <LocationSection form={form} />
    </PageForm>
  );
}
