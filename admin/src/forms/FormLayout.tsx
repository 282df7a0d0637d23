import { Button, Fieldset, Group, Stack } from "@mantine/core";
import { useIsMutating } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { PHOTO_UPLOAD_MUTATION_KEY } from "./photos/photoFiles";
import { StaleVersionNotice } from "./StaleVersionNotice";
import type { FormStatus } from "./useApiForm";

export interface FormProps {
  form: FormStatus;
  /** Defaults to "Save". */
  submitLabel?: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  children: ReactNode;
}

interface FormLayoutProps extends FormProps {
  footerClassName: string | undefined;
  /** Shown before the submit button. */
  footerContent: ReactNode;
}

/** The notices are in the pinned footer, so that a failure is seen however long the form is. */
export function FormLayout({
  form,
  submitLabel,
  isDestructive,
  isSubmitDisabled,
  children,
  footerClassName,
  footerContent,
}: FormLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = form.staleReview?.visibleVersion === "latest";
  // A save during an upload would leave that photo out.
  const isUploading = useIsMutating({ mutationKey: PHOTO_UPLOAD_MUTATION_KEY }) > 0;
  return (
    <form noValidate onSubmit={form.handleSubmit}>
      <Fieldset variant="unstyled" disabled={isReadOnly} miw={0}>
        <Stack>{children}</Stack>
      </Fieldset>
      <Stack gap="sm" className={footerClassName}>
        {form.staleReview && <StaleVersionNotice review={form.staleReview} />}
        {form.errorMessage && <Notice tone="error">{form.errorMessage}</Notice>}
        <Group justify="flex-end" gap="xs">
          {footerContent}
          <Button
            type="submit"
            color={isDestructive ? "red" : undefined}
            loading={form.isSubmitting}
            disabled={isReadOnly || isUploading || isSubmitDisabled}
          >
            {submitLabel ?? t("common.save")}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
