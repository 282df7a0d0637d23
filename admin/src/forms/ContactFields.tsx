import { SimpleGrid, TextInput } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { FormFields } from "./FormFields";

export function ContactFields({ form }: { form: FormFields }): ReactElement {
  const { t } = useTranslation();
  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }}>
      <TextInput
        type="tel"
        label={t("content.phone")}
        description={t("content.phoneHint")}
        {...form.getInputProps("phone")}
      />
      <TextInput type="email" label={t("common.email")} {...form.getInputProps("email")} />
    </SimpleGrid>
  );
}
