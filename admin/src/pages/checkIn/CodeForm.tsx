import { Button, Card, Group, TextInput } from "@mantine/core";
import { type ReactElement, type SyntheticEvent, useState } from "react";
import { useTranslation } from "react-i18next";

/** Leaves room for the spaces and dashes that people type within a code. */
const MAX_TYPED_LENGTH = 32;

interface CodeFormProps {
  code: string;
  isSubmitting: boolean;
  onChange: (code: string) => void;
  onSubmit: (code: string) => void;
}

export function CodeForm({ code, isSubmitting, onChange, onSubmit }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const isEmpty = code.trim() === "";

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    setWasSubmittedEmpty(isEmpty);
    if (!isEmpty && !isSubmitting) onSubmit(code);
  }

  return (
    <Card component="form" padding="sm" onSubmit={handleSubmit}>
      <TextInput
        label={t("checkIn.code")}
        placeholder={t("checkIn.codeHint")}
        size="md"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect="off"
        spellCheck={false}
        enterKeyHint="go"
        maxLength={MAX_TYPED_LENGTH}
        value={code}
        error={wasSubmittedEmpty && isEmpty && t("checkIn.codeRequired")}
        onChange={event => onChange(event.currentTarget.value)}
        styles={{ wrapper: { flex: 1 } }}
        inputContainer={input => (
          <Group gap="xs" align="flex-start" wrap="nowrap">
            {input}
            <Button type="submit" size="md" h={52} loading={isSubmitting}>
              {t("checkIn.action")}
            </Button>
          </Group>
        )}
      />
    </Card>
  );
}
