import { Select, SimpleGrid } from "@mantine/core";
import { listProgrammes, type StaffEvent } from "@meltem/api-client";
import { zEventCategory, zEventKind } from "@meltem/api-client/zod";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { VenueSelect } from "@/components/VenueSelect";
import { describeError } from "@/core/problems";
import type { ApiForm } from "@/forms/useApiForm";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useLocale } from "@/hooks/useLocale";
import type { EventValues } from "./eventValues";

interface ClassificationFieldsProps {
  form: ApiForm<EventValues>;
  event: StaffEvent | undefined;
}

/** The event's kind, venue, category and programme. */
export function ClassificationFields({ form, event }: ClassificationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { venues } = useCurrentMember();
  const programmesQuery = useQuery({
    queryKey: ["programmes", useLocale()],
    queryFn: async () => (await listProgrammes()).data,
  });
  const { kind, venueId, category } = form.values;
  // A field that was changed just before the first booking stays enabled, so it can be set back.
  const bookedEvent = event?.hasBookings ? event : undefined;
  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }}>
      <Select
        label={t("content.type")}
        description={bookedEvent && t("events.locked")}
        disabled={bookedEvent?.kind === kind}
        data={zEventKind.options.map(value => ({
          value,
          label: t(`catalogue.eventKinds.${value}`),
        }))}
        {...form.getInputProps("kind")}
      />
      <VenueSelect
        label={kind === "boat" ? t("events.boat.pier") : t("common.venue")}
        description={bookedEvent && t("events.locked")}
        disabled={bookedEvent?.venueId === venueId}
        venues={venues.filter(venue => !venue.isArchived || venue.id === event?.venueId)}
        {...form.getInputProps("venueId")}
      />
      {kind === "event" && (
        <Select
          label={t("events.category")}
          placeholder={t("events.chooseCategory")}
          description={category === "kids" && t("events.kidsHint")}
          data={zEventCategory.options.map(value => ({
            value,
            label: t(`catalogue.eventCategories.${value}`),
          }))}
          {...form.getInputProps("category")}
        />
      )}
      <Select
        label={t("events.programme")}
        placeholder={t("events.noProgramme")}
        clearable
        data={programmesQuery.data?.map(({ id, title }) => ({ value: id, label: title }))}
        {...form.getInputProps("programmeId")}
        error={
          programmesQuery.error ? describeError(programmesQuery.error) : form.errors.programmeId
        }
      />
    </SimpleGrid>
  );
}
