import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/ui/components/EmptyState";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { illustrations } from "@/ui/tokens";

type NoMatchesProps = { onReset: () => void; message?: string };

export function NoMatches({ onReset, message }: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t("explore.filters.noMatches"));

  return (
    <EmptyState
      picture={illustrations.emptySearch}
      title={t("explore.filters.noMatches")}
      message={message ?? t("explore.filters.noMatchesHint")}
      action={{ label: t("explore.filters.reset"), onPress: onReset }}
    />
  );
}
