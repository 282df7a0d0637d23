import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import classes from "@/components/content/Content.module.css";
import { FormSkeleton } from "@/components/content/FormSkeleton";
import { PageHeader } from "@/components/PageHeader";
import { QueryView } from "@/components/QueryView";
import { DestinationForm } from "./DestinationForm";
import { destinationQuery } from "./destinationQueries";

export function DestinationPage(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(destinationQuery);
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
