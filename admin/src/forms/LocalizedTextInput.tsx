import { SimpleGrid, Text, Textarea, TextInput } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LOCALES } from "@/core/i18n";
import type { FormFields } from "./FormFields";

const MAX_VISIBLE_ROW_COUNT = 20;

interface LocalizedTextInputProps {
  form: Pick<FormFields, "getInputProps">;
  /** The path of a `{ tr, en }` value. */
  path: string;
  label: string;
  description?: string;
  /** Makes the inputs multi-line. */
  minRows?: number;
}

export function LocalizedTextInput({
  form,
  path,
  label,
  description,
  minRows,
}: LocalizedTextInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }}>
      {LOCALES.map(locale => {
        const inputProps = {
          ...form.getInputProps(`${path}.${locale}`),
          lang: locale,
          description,
          label: (
            <>
              {label}{" "}
              <Text span inherit c="dimmed" fw={400}>
                ({t(`common.languages.${locale}`)})
              </Text>
            </>
          ),
        };
        return minRows ? (
          <Textarea
            key={locale}
            autosize
            minRows={minRows}
            maxRows={MAX_VISIBLE_ROW_COUNT}
            {...inputProps}
          />
        ) : (
          <TextInput key={locale} {...inputProps} />
        );
      })}
    </SimpleGrid>
  );
}
