import { Select, SimpleGrid } from "@mantine/core";
import { zArrivalKind } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { AddItemButton, ListField } from "@/forms/ListField";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import { EMPTY_TEXT } from "@/forms/localizedText";
import type { ApiForm } from "@/forms/useApiForm";
import type { DestinationValues } from "./destinationValues";

const EMPTY_OPTION = { kind: "road", title: EMPTY_TEXT, text: EMPTY_TEXT } as const;

export function ArrivalSection({ form }: { form: ApiForm<DestinationValues> }): ReactElement {
  const { t } = useTranslation();
  const kindOptions = zArrivalKind.options.map(value => ({
    value,
    label: t(`destination.arrival.kinds.${value}`),
  }));
  return (
    <SectionCard
      title={t("destination.arrival.title")}
      description={t("destination.arrival.description")}
    >
      <ListField
        form={form}
        path="arrivalOptions"
        items={form.values.arrivalOptions}
        isOrdered
        getItemName={({ kind }, index) => `${index + 1}. ${t(`destination.arrival.kinds.${kind}`)}`}
        renderItem={path => (
          <>
            <SimpleGrid cols={{ base: 1, sm: 2 }}>
              <Select
                label={t("content.type")}
                data={kindOptions}
                {...form.getInputProps(`${path}.kind`)}
              />
            </SimpleGrid>
            <LocalizedTextInput form={form} path={`${path}.title`} label={t("content.title")} />
            <LocalizedTextInput
              form={form}
              path={`${path}.text`}
              label={t("content.description")}
              minRows={2}
            />
          </>
        )}
      />
      <AddItemButton
        label={t("destination.arrival.add")}
        listError={form.errors.arrivalOptions}
        onClick={() => form.insertListItem("arrivalOptions", EMPTY_OPTION)}
      />
    </SectionCard>
  );
}
