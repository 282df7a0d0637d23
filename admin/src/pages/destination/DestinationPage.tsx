import { TextInput } from "@mantine/core";
import { getStaffDestination, type StaffDestination, saveDestination } from "@meltem/api-client";
import { zSaveDestinationRequest } from "@meltem/api-client/zod";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import classes from "@/components/content/Content.module.css";
import { FormSkeleton } from "@/components/content/FormSkeleton";
import { PageHeader } from "@/components/PageHeader";
import { QueryView } from "@/components/QueryView";
import { SectionCard } from "@/components/SectionCard";
import { ContactFields } from "@/forms/ContactFields";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import { LocationPicker } from "@/forms/location/LocationPicker";
import { PageForm } from "@/forms/PageForm";
import { useApiForm } from "@/forms/useApiForm";
import { ArrivalSection } from "./ArrivalSection";
import { toDestinationValues } from "./destinationValues";
import { OriginsSection } from "./OriginsSection";

async function loadDestination(): Promise<StaffDestination> {
  return (await getStaffDestination()).data;
}

export function DestinationPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ["staffDestination"], queryFn: loadDestination });
  return (
    <div className={classes.editor}>
      <PageHeader
        title={t("shell.sections.destination")}
        description={t("destination.description")}
      />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {destination => <DestinationForm destination={destination} />}
      </QueryView>
    </div>
  );
}

function DestinationForm({ destination }: { destination: StaffDestination }): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: zSaveDestinationRequest,
    initialValues: toDestinationValues(destination),
    sendRequest: body => saveDestination({ body }),
    versioning: { loadLatest: loadDestination, toValues: toDestinationValues },
    successMessage: t("forms.saved"),
  });
  return (
    <PageForm form={form}>
      <SectionCard
        title={t("destination.contact.title")}
        description={t("destination.contact.description")}
      >
        <LocalizedTextInput form={form} path="name" label={t("content.name")} />
        <TextInput label={t("destination.contact.address")} {...form.getInputProps("address")} />
        <ContactFields form={form} />
      </SectionCard>
      <SectionCard
        title={t("destination.entrance.title")}
        description={t("destination.entrance.description")}
      >
        <LocationPicker form={form} />
      </SectionCard>
      <ArrivalSection form={form} />
      <OriginsSection form={form} />
    </PageForm>
  );
}
