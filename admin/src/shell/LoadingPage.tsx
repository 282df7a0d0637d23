import { Loader, Stack } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Wordmark } from "@/components/Wordmark";

export function LoadingPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack pos="fixed" inset={0} align="center" justify="center" gap="lg">
      <Wordmark />
      <Loader size="sm" role="status" aria-label={t("common.loading")} />
    </Stack>
  );
}
