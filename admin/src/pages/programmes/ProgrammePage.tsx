import { deleteProgramme } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContentActions } from "@/components/content/ContentActions";
import { EditorPage } from "@/components/content/EditorPage";
import { useLocale } from "@/hooks/useLocale";
import { ProgrammeForm } from "./ProgrammeForm";
import { programmesQuery } from "./programmeQueries";

export function ProgrammePage(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = useQuery(programmesQuery);
  return (
    <EditorPage
      query={query}
      sectionTitle={t("shell.sections.programmes")}
      newTitle={t("programmes.new")}
      getTitle={programme => programme.title[locale]}
      renderActions={({ id, title }) => (
        <ContentActions
          name={title[locale]}
          listPath="/programmes"
          deleteWarning={t("programmes.deleteWarning")}
          deleteRow={() => deleteProgramme({ path: { id } })}
        />
      )}
      renderForm={programme => <ProgrammeForm programme={programme} />}
    />
  );
}
