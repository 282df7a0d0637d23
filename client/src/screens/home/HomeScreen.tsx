import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/ui/components/Screen";
import { TitleHeader } from "@/ui/components/TitleHeader";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <TitleHeader title={t("common.tabs.home")} />
    </Screen>
  );
}
