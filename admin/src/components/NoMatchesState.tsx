import { Button } from "@mantine/core";
import { SearchX } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSearchParams } from "react-router";
import { EmptyState } from "./EmptyState";

interface NoMatchesStateProps {
  description: string;
  /** Resets the filters that are not in the URL. */
  onReset?: () => void;
}

export function NoMatchesState({ description, onReset }: NoMatchesStateProps): ReactElement {
  const { t } = useTranslation();
  const [, setSearchParams] = useSearchParams();

  function resetFilters(): void {
    setSearchParams({}, { replace: true });
    onReset?.();
  }

  const resetButton = (
    <Button variant="default" onClick={resetFilters}>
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
