import { Box, Button } from "@mantine/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { SearchX } from "lucide-react";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link, useParams } from "react-router";
import { EmptyState } from "../EmptyState";
import { PageHeader } from "../PageHeader";
import { QueryView } from "../QueryView";
import classes from "./Content.module.css";
import { FormSkeleton } from "./FormSkeleton";

interface EditorPageProps<Row> {
  query: UseQueryResult<Row[]>;
  /** The title while the row is loading or missing. */
  sectionTitle: string;
  newTitle: string;
  getTitle: (row: Row) => string;
  renderActions: (row: Row) => ReactNode;
  /** `row` is undefined for a new row. */
  renderForm: (row: Row | undefined) => ReactNode;
}

/** Edits the row that the route's `:id` names, or a new row if the route has none. */
export function EditorPage<Row extends { id: string }>({
  query,
  sectionTitle,
  newTitle,
  getTitle,
  renderActions,
  renderForm,
}: EditorPageProps<Row>): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams();
  const row = query.data?.find(candidate => candidate.id === id);
  const fallbackTitle = id ? sectionTitle : newTitle;

  function renderRow(): ReactElement {
    if (row) return <Fragment key={id}>{renderForm(row)}</Fragment>;
    if (query.isFetching) return <FormSkeleton />;
    return (
      <EmptyState
        icon={SearchX}
        title={t("content.missing.title")}
        description={t("errors.codes.not_found")}
        action={
          <Button component={Link} to="..">
            {t("content.missing.action")}
          </Button>
        }
      />
    );
  }

  return (
    <Box className={classes.editor}>
      <PageHeader
        title={row ? getTitle(row) : fallbackTitle}
        backPath=".."
        actions={row && renderActions(row)}
      />
      {id ? (
        <QueryView query={query} skeleton={<FormSkeleton />}>
          {renderRow}
        </QueryView>
      ) : (
        renderForm(undefined)
      )}
    </Box>
  );
}
