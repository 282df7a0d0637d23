import { SimpleGrid } from "@mantine/core";
import { createProgramme, type StaffProgramme, updateProgramme } from "@meltem/api-client";
import { zUpdateProgrammeRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "@/components/DateField";
import { SectionCard } from "@/components/SectionCard";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import { EMPTY_TEXT } from "@/forms/localizedText";
import { PageForm } from "@/forms/PageForm";
import { PhotoEditor } from "@/forms/photos/PhotoEditor";
import { addPhotoIds } from "@/forms/photos/photoFiles";
import { useContentForm } from "@/forms/useContentForm";
import { loadProgrammes } from "./programmeQueries";

interface ProgrammeValues extends Omit<StaffProgramme, "id" | "startDate" | "endDate"> {
  startDate: string | null;
  endDate: string | null;
}

const EMPTY_PROGRAMME: ProgrammeValues = {
  title: EMPTY_TEXT,
  description: EMPTY_TEXT,
  startDate: null,
  endDate: null,
  photos: [],
  version: 0,
};

export function ProgrammeForm({
  programme,
}: {
  programme: StaffProgramme | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const form = useContentForm({
    row: programme,
    schema: zUpdateProgrammeRequest.refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ["endDate"],
      message: t("programmes.dateOrder"),
    }),
    emptyValues: EMPTY_PROGRAMME,
    toValues: (row): ProgrammeValues => row,
    toRequest: addPhotoIds,
    createRow: createProgramme<true>,
    updateRow: updateProgramme<true>,
    loadRows: loadProgrammes,
  });
  return (
    <PageForm form={form}>
      <SectionCard title={t("content.details")} description={t("programmes.eventsHint")}>
        <LocalizedTextInput form={form} path="title" label={t("content.title")} />
        <LocalizedTextInput
          form={form}
          path="description"
          label={t("content.description")}
          minRows={3}
        />
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <DateField label={t("programmes.startDate")} {...form.getInputProps("startDate")} />
          <DateField
            label={t("programmes.endDate")}
            minDate={form.values.startDate ?? undefined}
            {...form.getInputProps("endDate")}
          />
        </SimpleGrid>
      </SectionCard>
      <PhotoEditor form={form} />
    </PageForm>
  );
}
