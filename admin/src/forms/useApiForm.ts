import { type UseFormReturnType, useForm } from "@mantine/form";
import { randomId } from "@mantine/hooks";
import { useMutation } from "@tanstack/react-query";
import { type SyntheticEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { describeError, getProblem } from "@/core/problems";
import { showSuccessToast } from "@/core/toasts";
import { useUnsavedChangesGuard } from "@/hooks/unsavedChanges";
import { type StaleVersionReview, useStaleVersion } from "./useStaleVersion";
import { type FieldErrors, getServerFieldErrors, validateRequest } from "./validation";

interface ApiFormOptions<Values, Request, Result> {
  /** The generated schema of the request body. An error appears at the input with the same path. */
  schema: z.ZodType<Request>;
  initialValues: Values;
  /** Converts the values to the input of `schema`, where the two differ. */
  toRequest?: (values: Values) => unknown;
  sendRequest: (request: Request) => Promise<{ data: Result }>;
  /** For an edit whose values hold a `version`, which each save or stale save must renew. */
  versioning?: {
    loadLatest: () => Promise<Result | undefined>;
    toValues: (result: Result) => Values;
  };
  successMessage: string;
  onSuccess?: (result: Result) => void;
  /** For reloading data that a refusal shows to be out of date. The form reports the error. */
  onError?: () => void;
}

/** What `PageForm` and `FormDialog` need, whatever the type of the values. */
export interface FormStatus {
  isSubmitting: boolean;
  /** A failure that no input shows. */
  errorMessage: string | null;
  staleReview: StaleVersionReview | null;
  hasChanges: () => boolean;
  handleSubmit: (event: SyntheticEvent) => void;
}

export type ApiForm<Values> = UseFormReturnType<Values> & FormStatus;

/** A Mantine form that validates, sends, reports the outcome and guards unsaved changes. */
export function useApiForm<Values extends object, Request, Result>(
  options: ApiFormOptions<Values, Request, Result>,
): ApiForm<Values> {
  const { schema, initialValues, toRequest, sendRequest, versioning, successMessage, onSuccess } =
    options;
  const { t } = useTranslation();
  // The name keeps `getInputNode` from finding the input of another form on the page.
  const [name] = useState(randomId);
  const fields = useForm<Values>({ name, initialValues });
  const staleVersion = useStaleVersion(fields);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const mutation = useMutation({
    mutationFn: sendRequest,
    onSuccess: ({ data }) => {
      if (versioning) fields.setValues(versioning.toValues(data));
      fields.resetDirty();
      staleVersion.endReview();
      showSuccessToast(successMessage);
      onSuccess?.(data);
    },
    onError: error => recoverFromError(error).catch(showRequestError),
    meta: { showsErrorInline: true },
  });

  async function recoverFromError(error: Error): Promise<void> {
    if (!versioning || getProblem(error)?.code !== "stale_version") throw error;
    const latest = await versioning.loadLatest();
    if (latest) staleVersion.startReview(versioning.toValues(latest));
    else setErrorMessage(t("errors.codes.not_found"));
  }

  function showRequestError(error: unknown): void {
    showErrors(getServerFieldErrors(error, t), describeError(error));
    options.onError?.();
  }

  function showErrors(errors: FieldErrors, generalMessage: string): void {
    fields.setErrors(errors);
    const [invalidInput] = Object.keys(errors)
      .flatMap(path => fields.getInputNode<HTMLElement, string>(path) ?? [])
      .filter(input => input.offsetParent)
      .toSorted(compareDocumentOrder);
    if (invalidInput) invalidInput.focus();
    else setErrorMessage(generalMessage);
  }

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    // React bubbles the event out of a dialog's portal, up to any form around the dialog.
    event.stopPropagation();
    if (mutation.isPending) return;
    setErrorMessage(null);
    fields.clearErrors();
    const values = fields.getValues();
    const result = validateRequest(schema, toRequest ? toRequest(values) : values, t);
    if (result.isValid) mutation.mutate(result.request);
    else showErrors(result.errors, t("errors.codes.invalid_request"));
  }

  function hasChanges(): boolean {
    return fields.isDirty() || staleVersion.review?.visibleVersion === "latest";
  }

  useUnsavedChangesGuard(hasChanges);

  return {
    ...fields,
    isSubmitting: mutation.isPending,
    errorMessage,
    staleReview: staleVersion.review,
    hasChanges,
    handleSubmit,
  };
}

function compareDocumentOrder(first: Node, second: Node): number {
  return first.compareDocumentPosition(second) & Node.DOCUMENT_POSITION_FOLLOWING ? -1 : 1;
}
