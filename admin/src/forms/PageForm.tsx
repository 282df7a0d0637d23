import { Text } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormLayout, type FormProps } from "./FormLayout";
import classes from "./footers.module.css";

/** A form that fills a page: its children, usually `SectionCard`s, above a pinned save bar. */
export function PageForm(props: FormProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLayout
      {...props}
      footerClassName={classes.pageFooter}
      footerContent={
        <Text size="sm" c="dimmed" flex={1} pl="sm">
          {props.form.hasChanges() ? t("forms.unsaved") : t("forms.unchanged")}
        </Text>
      }
    />
  );
}
