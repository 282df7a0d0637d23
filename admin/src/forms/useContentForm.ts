import { useTranslation } from "react-i18next";
import { useNavigate } from "react-router";
import type { z } from "zod";
import { type ApiForm, useApiForm } from "./useApiForm";

interface ContentFormOptions<Row, Values, Request> {
  /** Undefined for a new row. */
  row: Row | undefined;
  /** The schema of an update. A creation takes the same body and ignores its `version`. */
  schema: z.ZodType<Request>;
  emptyValues: Values;
  toValues: (row: Row) => Values;
  toRequest?: (values: Values) => unknown;
  createRow: (options: { body: Request }) => Promise<{ data: Row }>;
  updateRow: (options: { path: { id: string }; body: Request }) => Promise<{ data: Row }>;
  loadRows: () => Promise<Row[]>;
}

/** The form of an `EditorPage`. After a creation it opens the new row's own page. */
export function useContentForm<Row extends { id: string }, Values extends object, Request>(
  options: ContentFormOptions<Row, Values, Request>,
): ApiForm<Values> {
  const { row, schema, emptyValues, toValues, toRequest, createRow, updateRow, loadRows } = options;
  const { t } = useTranslation();
  const navigate = useNavigate();
  return useApiForm({
    schema,
    initialValues: row ? toValues(row) : emptyValues,
    toRequest,
    sendRequest: body => (row ? updateRow({ path: { id: row.id }, body }) : createRow({ body })),
    versioning: {
      loadLatest: async () => (await loadRows()).find(({ id }) => id === row?.id),
      toValues,
    },
    successMessage: row ? t("forms.saved") : t("content.created"),
    onSuccess: ({ id }) => {
      if (!row) navigate(`../${id}`, { replace: true });
    },
  });
}
