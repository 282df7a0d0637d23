import { Divider, SimpleGrid, TextInput } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FormFields } from "@/forms/FormFields";

/** The name and number of a phone booking's guest. */
export function GuestFields({ form }: { form: Pick<FormFields, "getInputProps"> }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Divider />
      <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="sm">
        <TextInput
          label={t("bookings.fields.guestName")}
          autoComplete="off"
          {...form.getInputProps("guestName")}
        />
        <TextInput
          type="tel"
          label={t("bookings.fields.optionalPhone")}
          description={t("content.phoneHint")}
          autoComplete="off"
          {...form.getInputProps("guestPhone")}
        />
      </SimpleGrid>
    </>
  );
}
