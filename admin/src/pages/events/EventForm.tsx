import { Select, SimpleGrid, Switch } from "@mantine/core";
import { createEvent, type StaffEvent, updateEvent } from "@meltem/api-client";
import { zBoatType, zUpdateEventRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { AgeRangeFields } from "@/forms/AgeRangeFields";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import { PageForm } from "@/forms/PageForm";
import { NumberField } from "@/forms/ParsedInputs";
import { PhotoEditor } from "@/forms/photos/PhotoEditor";
import { TextListField } from "@/forms/TextListField";
import type { ApiForm } from "@/forms/useApiForm";
import { useContentForm } from "@/forms/useContentForm";
import { loadEvents } from "@/queries/eventQueries";
import { ClassificationFields } from "./ClassificationFields";
import { EMPTY_EVENT, type EventValues, toEventRequest, toEventValues } from "./eventValues";

export function EventForm({ event }: { event: StaffEvent | undefined }): ReactElement {
  const { t } = useTranslation();
  const form = useContentForm({
    row: event,
    schema: zUpdateEventRequest,
    emptyValues: EMPTY_EVENT,
    toValues: toEventValues,
    toRequest: toEventRequest,
    createRow: createEvent<true>,
    updateRow: updateEvent<true>,
    loadRows: loadEvents,
  });
  return (
    <PageForm form={form}>
      <SectionCard title={t("content.details")} description={t("content.detailsDescription")}>
        <ClassificationFields form={form} event={event} />
        <LocalizedTextInput form={form} path="title" label={t("content.title")} />
        <LocalizedTextInput
          form={form}
          path="description"
          label={t("content.description")}
          minRows={3}
        />
      </SectionCard>
      {form.values.kind === "boat" && <BoatSection form={form} />}
      <PhotoEditor form={form} />
      <SectionCard title={t("events.price.title")} description={t("events.price.description")}>
        <LocalizedTextInput
          form={form}
          path="priceNote"
          label={t("events.price.note")}
          minRows={1}
        />
        <TextListField
          form={form}
          path="items"
          items={form.values.items}
          itemLabel={t("events.price.item")}
          addLabel={t("events.price.addItem")}
        />
      </SectionCard>
      <SectionCard title={t("events.ages.title")} description={t("events.ages.description")}>
        <AgeRangeFields form={form} />
      </SectionCard>
    </PageForm>
  );
}

function BoatSection({ form }: { form: ApiForm<EventValues> }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard title={t("events.boat.title")}>
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <Select
          label={t("events.boat.type")}
          data={zBoatType.options.map(value => ({
            value,
            label: t(`catalogue.boatTypes.${value}`),
          }))}
          {...form.getInputProps("boat.type")}
        />
        <NumberField
          label={t("events.boat.boardingMinutes")}
          description={t("events.boat.boardingHint")}
          {...form.getInputProps("boat.boardingMinutes")}
        />
      </SimpleGrid>
      <Switch
        label={t("events.boat.stepFreeBoarding")}
        {...form.getInputProps("boat.stepFreeBoarding", { type: "checkbox" })}
      />
    </SectionCard>
  );
}
