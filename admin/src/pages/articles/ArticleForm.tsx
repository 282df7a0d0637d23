import { Button } from "@mantine/core";
import { createArticle, type StaffArticle, updateArticle } from "@meltem/api-client";
import { zUpdateArticleRequest } from "@meltem/api-client/zod";
import { MapPinOff } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { LOCALES } from "@/core/i18n";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import { EMPTY_TEXT } from "@/forms/localizedText";
import { LocationPicker, type PositionValues } from "@/forms/location/LocationPicker";
import { PageForm } from "@/forms/PageForm";
import { PhotoEditor } from "@/forms/photos/PhotoEditor";
import { addPhotoIds } from "@/forms/photos/photoFiles";
import { useContentForm } from "@/forms/useContentForm";
import { loadArticles } from "./articleQueries";
import { MarkdownSection } from "./MarkdownSection";

type ArticleValues = PositionValues & Omit<StaffArticle, "id" | "lat" | "lon">;

const NO_POSITION = { lat: null, lon: null };
const EMPTY_ARTICLE: ArticleValues = {
  title: EMPTY_TEXT,
  summary: EMPTY_TEXT,
  body: EMPTY_TEXT,
  ...NO_POSITION,
  photos: [],
  version: 0,
};

export function ArticleForm({ article }: { article: StaffArticle | undefined }): ReactElement {
  const { t } = useTranslation();
  const form = useContentForm({
    row: article,
    schema: zUpdateArticleRequest,
    emptyValues: EMPTY_ARTICLE,
    toValues: (row): ArticleValues => row,
    toRequest: addPhotoIds,
    createRow: createArticle<true>,
    updateRow: updateArticle<true>,
    loadRows: loadArticles,
  });
  const hasPosition = form.values.lat !== null || form.values.lon !== null;
  return (
    <PageForm form={form}>
      <SectionCard title={t("content.details")} description={t("content.detailsDescription")}>
        <LocalizedTextInput form={form} path="title" label={t("content.title")} />
        <LocalizedTextInput form={form} path="summary" label={t("articles.summary")} minRows={2} />
      </SectionCard>
      {LOCALES.map(locale => (
        <MarkdownSection
          key={locale}
          locale={locale}
          inputProps={form.getInputProps(`body.${locale}`)}
        />
      ))}
      <PhotoEditor form={form} />
      <SectionCard
        title={t("location.title")}
        description={t("articles.locationHint")}
        actions={
          hasPosition && (
            <Button
              variant="default"
              leftSection={<MapPinOff size={18} />}
              onClick={() => form.setValues(NO_POSITION)}
            >
              {t("articles.removeLocation")}
            </Button>
          )
        }
      >
        <LocationPicker form={form} />
      </SectionCard>
    </PageForm>
  );
}
