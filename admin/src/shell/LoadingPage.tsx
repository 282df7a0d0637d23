import { Center, Loader } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StandalonePage } from "./StandalonePage";

export function LoadingPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <StandalonePage>
      <Center>
        <Loader size="sm" role="status" aria-label={t("common.loading")} />
      </Center>
    </StandalonePage>
  );
}
