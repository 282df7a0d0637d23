import { Button, Fieldset, Group, Stack } from "@mantine/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { StaleVersionNotice } from "./StaleVersionNotice";
import type { FormStatus } from "./useApiForm";

export interface FormProps {
  form: FormStatus;
  /** Defaults to "Save". */
  submitLabel?: string;
  isDestructive?: boolean;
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
  children,
  footerClassName,
  footerContent,
}: FormLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isReadOnly = form.staleReview?.visibleVersion === "latest";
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
            disabled={isReadOnly}
          >
            {submitLabel ?? t("common.save")}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
