import { Stack, Tabs, TextInput } from "@mantine/core";
import { type StaffDestination, saveDestination } from "@meltem/api-client";
import { zSaveDestinationRequest } from "@meltem/api-client/zod";
import { CircleAlert } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { ContactFields } from "@/forms/ContactFields";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import { LocationPicker } from "@/forms/location/LocationPicker";
import { PageForm } from "@/forms/PageForm";
import { useApiForm } from "@/forms/useApiForm";
import { ArrivalSection } from "./ArrivalSection";
import { loadDestination } from "./destinationQueries";
import { toDestinationValues } from "./destinationValues";
import { OriginsSection } from "./OriginsSection";

const TABS = ["contact", "arrival", "origins"] as const;

export function DestinationForm({ destination }: { destination: StaffDestination }): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: zSaveDestinationRequest,
    initialValues: toDestinationValues(destination),
    sendRequest: body => saveDestination({ body }),
    versioning: { loadLatest: loadDestination, toValues: toDestinationValues },
    successMessage: t("forms.saved"),
  });
  const invalidTabs = Object.keys(form.errors).map(getFieldTab);
  const errorIcon = (
    <CircleAlert
      size={16}
      color="var(--mantine-color-red-6)"
      role="img"
      aria-label={t("destination.hasErrors")}
    />
  );
  return (
    <Tabs defaultValue="contact">
      <Tabs.List mb="md">
        {TABS.map(tab => (
          <Tabs.Tab key={tab} value={tab} rightSection={invalidTabs.includes(tab) && errorIcon}>
            {t(`destination.tabs.${tab}`)}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <PageForm form={form}>
        <Tabs.Panel value="contact">
          <Stack>
            <SectionCard
              title={t("destination.contact.title")}
              description={t("destination.contact.description")}
            >
              <LocalizedTextInput form={form} path="name" label={t("content.name")} />
              <TextInput
                label={t("destination.contact.address")}
                {...form.getInputProps("address")}
              />
              <ContactFields form={form} />
            </SectionCard>
            <SectionCard
              title={t("destination.entrance.title")}
              description={t("destination.entrance.description")}
            >
              <LocationPicker form={form} />
            </SectionCard>
          </Stack>
        </Tabs.Panel>
        <Tabs.Panel value="arrival">
          <ArrivalSection form={form} />
        </Tabs.Panel>
        <Tabs.Panel value="origins">
          <OriginsSection form={form} />
        </Tabs.Panel>
      </PageForm>
    </Tabs>
  );
}

function getFieldTab(path: string): (typeof TABS)[number] {
  if (path.startsWith("arrivalOptions")) return "arrival";
  return path.startsWith("origins") ? "origins" : "contact";
}
