import { Checkbox, Select, SimpleGrid } from "@mantine/core";
import { createRoomType, type StaffRoomType, updateRoomType } from "@meltem/api-client";
import { zRoomAmenity, zRoomKind, zUpdateRoomTypeRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import { EMPTY_TEXT } from "@/forms/localizedText";
import { createMoneySchema, MoneyField } from "@/forms/MoneyField";
import { PageForm } from "@/forms/PageForm";
import { NumberField, type NumberValue } from "@/forms/ParsedInputs";
import { PhotoEditor } from "@/forms/photos/PhotoEditor";
import { addPhotoIds } from "@/forms/photos/photoFiles";
import { useContentForm } from "@/forms/useContentForm";
import { useLocale } from "@/hooks/useLocale";
import { loadRoomTypes } from "../roomQueries";

interface RoomTypeValues
  extends Omit<StaffRoomType, "id" | "venueId" | "archivedAt" | "maxGuests" | "sizeM2"> {
  maxGuests: NumberValue;
  sizeM2: NumberValue;
}

const EMPTY_ROOM_TYPE: RoomTypeValues = {
  kind: "room",
  name: EMPTY_TEXT,
  description: EMPTY_TEXT,
  view: EMPTY_TEXT,
  maxGuests: 2,
  sizeM2: null,
  nightlyRate: "",
  amenities: [],
  photos: [],
  version: 0,
};

interface RoomTypeFormProps {
  venueId: string;
  roomType: StaffRoomType | undefined;
}

export function RoomTypeForm({ venueId, roomType }: RoomTypeFormProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const form = useContentForm({
    row: roomType,
    schema: zUpdateRoomTypeRequest.extend({ nightlyRate: createMoneySchema(locale, t) }),
    emptyValues: EMPTY_ROOM_TYPE,
    toValues: (row): RoomTypeValues => row,
    toRequest: addPhotoIds,
    createRow: ({ body }) => createRoomType({ body: { ...body, venueId } }),
    updateRow: updateRoomType<true>,
    loadRows: () => loadRoomTypes(venueId),
  });
  return (
    <PageForm form={form}>
      <SectionCard title={t("content.details")} description={t("content.detailsDescription")}>
        <LocalizedTextInput form={form} path="name" label={t("content.name")} />
        <LocalizedTextInput form={form} path="view" label={t("rooms.types.view")} />
        <LocalizedTextInput
          form={form}
          path="description"
          label={t("content.description")}
          minRows={3}
        />
      </SectionCard>
      <SectionCard title={t("rooms.types.sizeAndRate")} description={t("rooms.types.rateHint")}>
        <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }}>
          <Select
            label={t("content.type")}
            data={zRoomKind.options.map(value => ({
              value,
              label: t(`catalogue.roomKinds.${value}`),
            }))}
            {...form.getInputProps("kind")}
          />
          <NumberField label={t("rooms.types.maxGuests")} {...form.getInputProps("maxGuests")} />
          <NumberField label={t("rooms.types.size")} {...form.getInputProps("sizeM2")} />
          <MoneyField label={t("rooms.types.rate")} {...form.getInputProps("nightlyRate")} />
        </SimpleGrid>
      </SectionCard>
      <PhotoEditor form={form} />
      <SectionCard title={t("rooms.types.amenities")} description={t("rooms.types.amenitiesHint")}>
        <Checkbox.Group {...form.getInputProps("amenities")}>
          <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }} verticalSpacing="lg">
            {zRoomAmenity.options.map(amenity => (
              <Checkbox
                key={amenity}
                value={amenity}
                label={t(`catalogue.roomAmenities.${amenity}`)}
              />
            ))}
          </SimpleGrid>
        </Checkbox.Group>
      </SectionCard>
    </PageForm>
  );
}
