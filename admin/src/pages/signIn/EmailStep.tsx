import { Button, TextInput } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeError, getProblem } from "@/core/problems";
import { StepForm } from "./StepForm";
import { useCodeRequest } from "./useCodeRequest";

interface EmailStepProps {
  email: string;
  onEmailChange: (email: string) => void;
  onCodeSent: () => void;
}

export function EmailStep({ email, onEmailChange, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: requestCode, reset, error, isPending } = useCodeRequest(email, onCodeSent);
  const isEmailInvalid = getProblem(error)?.code === "invalid_request";

  return (
    <StepForm
      title={t("signIn.title")}
      description={t("signIn.introduction")}
      onSubmit={requestCode}
    >
      <TextInput
        label={t("common.email")}
        type="email"
        size="md"
        autoComplete="email"
        autoFocus
        value={email}
        onChange={event => {
          onEmailChange(event.currentTarget.value);
          if (error) reset();
        }}
        error={isEmailInvalid ? t("forms.invalidEmail") : error && describeError(error)}
        errorProps={{ role: "alert" }}
      />
      <Button type="submit" size="md" loading={isPending}>
        {t("signIn.sendCode")}
      </Button>
    </StepForm>
  );
}
