import { Button } from "@mantine/core";
import { SearchX } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSearchParams } from "react-router";
import { EmptyState } from "./EmptyState";

/** For a list whose filters are in the URL. */
export function NoMatchesState({ description }: { description: string }): ReactElement {
  const { t } = useTranslation();
  const [, setSearchParams] = useSearchParams();
  const resetButton = (
    <Button variant="default" onClick={() => setSearchParams({}, { replace: true })}>
      {t("common.resetFilters")}
    </Button>
  );
  return (
    <EmptyState
      icon={SearchX}
      title={t("common.nothingMatches")}
      description={description}
      action={resetButton}
    />
  );
}
