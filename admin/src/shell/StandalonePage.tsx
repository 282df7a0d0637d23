import { Center, Container, VisuallyHidden } from "@mantine/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Wordmark } from "@/components/Wordmark";

/** The frame of what is shown while there is no shell. */
export function StandalonePage({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Container component="main" size="xs" pt="20vh">
      <VisuallyHidden component="h1">{t("common.consoleName")}</VisuallyHidden>
      <Center mb="lg">
        <Wordmark />
      </Center>
      {children}
    </Container>
  );
}
