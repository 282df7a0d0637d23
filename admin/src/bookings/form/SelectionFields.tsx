import { SimpleGrid, Textarea } from "@mantine/core";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { BookingOption } from "./bookingOptions";
import type { BookingCatalogue } from "./CatalogueLoader";
import { DateFields } from "./DateFields";
import { OptionPicker } from "./OptionPicker";
import { PartyFields } from "./PartyFields";
import { getPartyRules } from "./party";
import type { SelectionForm } from "./SelectionForm";

interface SelectionFieldsProps {
  form: SelectionForm;
  catalogue: BookingCatalogue;
  optionsQuery: UseQueryResult<BookingOption[]>;
  noteHint?: string;
}

export function SelectionFields({
  form,
  catalogue,
  optionsQuery,
  noteHint,
}: SelectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { kind, offerId } = form.values;
  const venue = catalogue.venues.find(({ id }) => id === offerId);
  const event = catalogue.events.find(({ id }) => id === offerId);
  return (
    <>
      <SimpleGrid cols={{ base: 2, sm: 4 }} spacing="sm">
        <DateFields form={form} limits={catalogue.limits} />
        <PartyFields form={form} rules={getPartyRules(kind, event, catalogue.limits)} />
      </SimpleGrid>
      {offerId && (
        <OptionPicker form={form} query={optionsQuery} isBookable={venue?.bookable ?? true} />
      )}
      <Textarea
        label={t("bookings.fields.optionalNote")}
        description={noteHint}
        autosize
        minRows={2}
        {...form.getInputProps("note")}
      />
    </>
  );
}
