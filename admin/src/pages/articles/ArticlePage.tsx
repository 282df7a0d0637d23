import { deleteArticle } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContentActions } from "@/components/content/ContentActions";
import { EditorPage } from "@/components/content/EditorPage";
import { useLocale } from "@/hooks/useLocale";
import { ArticleForm } from "./ArticleForm";
import { articlesQuery } from "./articleQueries";

export function ArticlePage(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = useQuery(articlesQuery);
  return (
    <EditorPage
      query={query}
      sectionTitle={t("shell.sections.articles")}
      newTitle={t("articles.new")}
      getTitle={article => article.title[locale]}
      renderActions={({ id, title }) => (
        <ContentActions
          name={title[locale]}
          listPath="/articles"
          deleteWarning={t("articles.deleteWarning")}
          deleteRow={() => deleteArticle({ path: { id } })}
        />
      )}
      renderForm={article => <ArticleForm article={article} />}
    />
  );
}
