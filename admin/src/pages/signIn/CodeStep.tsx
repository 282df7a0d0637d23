import { Button, Group, Text, TextInput } from "@mantine/core";
import { type Locale, updateCurrentMember, verifyStaffSignInCode } from "@meltem/api-client";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorNotice } from "@/components/ErrorNotice";
import { describeError } from "@/core/problems";
import { showSuccessToast } from "@/core/toasts";
import classes from "./SignInPage.module.css";
import { StepForm } from "./StepForm";
import { useCodeRequest } from "./useCodeRequest";

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  /** A language chosen on this page, which replaces the member's saved one. */
  chosenLocale: Locale | undefined;
  onChangeEmail: () => void;
}

export function CodeStep({ email, chosenLocale, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const [codeError, setCodeError] = useState<string>();
  const inputRef = useRef<HTMLInputElement>(null);
  const resend = useCodeRequest(email, () => {
    changeCode("");
    showSuccessToast(t("signIn.resent"));
  });
  const verification = useMutation({
    mutationFn: async (digits: string) => {
      await verifyStaffSignInCode({ body: { email, code: digits } });
      if (chosenLocale) await updateCurrentMember({ body: { locale: chosenLocale } });
    },
    onError: error => {
      setCodeError(describeError(error));
      inputRef.current?.select();
    },
    meta: { showsErrorInline: true },
  });

  function submitCode(digits: string): void {
    if (digits.length !== CODE_LENGTH) setCodeError(t("signIn.incompleteCode"));
    else if (!verification.isPending) verification.mutate(digits);
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, "");
    setCode(digits.slice(0, CODE_LENGTH));
    setCodeError(undefined);
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  const description = (
    <>
      {t("signIn.codeIntroduction")}{" "}
      <Text span inherit fw={600} c="gray.9" className={classes.recipient}>
        {email}
      </Text>
    </>
  );
  return (
    <StepForm
      title={t("signIn.codeTitle")}
      description={description}
      onSubmit={() => submitCode(code)}
    >
      <TextInput
        ref={inputRef}
        label={t("signIn.code")}
        size="md"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        classNames={{ input: classes.codeInput }}
        value={code}
        onChange={event => changeCode(event.currentTarget.value)}
        error={codeError}
        errorProps={{ role: "alert" }}
      />
      <ErrorNotice error={resend.error} />
      <Button type="submit" size="md" loading={verification.isPending}>
        {t("signIn.submit")}
      </Button>
      <Group justify="space-between" gap={0}>
        <Button variant="subtle" px="xs" loading={resend.isPending} onClick={() => resend.mutate()}>
          {t("signIn.resend")}
        </Button>
        <Button variant="subtle" px="xs" onClick={onChangeEmail}>
          {t("signIn.changeEmail")}
        </Button>
      </Group>
    </StepForm>
  );
}
