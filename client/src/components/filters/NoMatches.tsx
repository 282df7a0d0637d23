import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "@/ui/components/Button";
import { EmptyState } from "@/ui/components/EmptyState";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { illustrations } from "@/ui/tokens";

type NoMatchesProps = {
  onReset: () => void;
  message?: string;
  /** A smaller change than a reset that also gives results. */
  secondaryAction?: Action;
};

export function NoMatches({ onReset, message, secondaryAction }: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t("explore.filters.noMatches"));

  return (
    <EmptyState
      picture={illustrations.emptySearch}
      title={t("explore.filters.noMatches")}
      message={message ?? t("explore.filters.noMatchesHint")}
      action={{ label: t("explore.filters.reset"), onPress: onReset }}
      secondaryAction={secondaryAction}
    />
  );
}
