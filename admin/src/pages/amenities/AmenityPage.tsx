import { deleteAmenity } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContentActions } from "@/components/content/ContentActions";
import { EditorPage } from "@/components/content/EditorPage";
import { useLocale } from "@/hooks/useLocale";
import { AmenityForm } from "./AmenityForm";
import { amenitiesQuery } from "./amenityQueries";

export function AmenityPage(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = useQuery(amenitiesQuery);
  return (
    <EditorPage
      query={query}
      sectionTitle={t("shell.sections.amenities")}
      newTitle={t("amenities.new")}
      getTitle={amenity => amenity.title[locale]}
      renderActions={({ id, title }) => (
        <ContentActions
          name={title[locale]}
          listPath="/amenities"
          deleteWarning={t("amenities.deleteWarning")}
          deleteRow={() => deleteAmenity({ path: { id } })}
        />
      )}
      renderForm={amenity => <AmenityForm amenity={amenity} />}
    />
  );
}
