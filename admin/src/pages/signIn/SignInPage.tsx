import { Group, Stack } from "@mantine/core";
import { useDocumentTitle } from "@mantine/hooks";
import type { Locale } from "@meltem/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import illustrationUrl from "@/assets/marina-golden-hour.webp";
import { LanguageSwitch } from "@/components/LanguageSwitch";
import { Notice } from "@/components/Notice";
import { Wordmark } from "@/components/Wordmark";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import classes from "./SignInPage.module.css";

interface SignInPageProps {
  /** The address of the member whose session ended while the console was open. */
  expiredEmail: string | undefined;
}

export function SignInPage({ expiredEmail }: SignInPageProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [email, setEmail] = useState(expiredEmail ?? "");
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [chosenLocale, setChosenLocale] = useState<Locale>();
  useDocumentTitle(`${t("signIn.title")} · Meltem`);

  function chooseLocale(locale: Locale): void {
    setChosenLocale(locale);
    i18n.changeLanguage(locale);
  }

  return (
    <main className={classes.page}>
      <img src={illustrationUrl} alt="" className={classes.illustration} />
      <div className={classes.sheet}>
        <Group justify="space-between" gap="xs">
          <Wordmark />
          <LanguageSwitch onChange={chooseLocale} />
        </Group>
        <Stack className={classes.step} gap="lg">
          {expiredEmail && <Notice tone="info">{t("signIn.sessionEnded")}</Notice>}
          {isCodeSent ? (
            <CodeStep
              email={email}
              chosenLocale={chosenLocale}
              onChangeEmail={() => setIsCodeSent(false)}
            />
          ) : (
            <EmailStep
              email={email}
              onEmailChange={setEmail}
              onCodeSent={() => setIsCodeSent(true)}
            />
          )}
        </Stack>
      </div>
    </main>
  );
}
