import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SECTION_ICONS } from "@/components/categoryIcons";
import type { ExploreSection } from "@/domain/exploreSections";
import { EmptyState } from "@/ui/components/EmptyState";

type EmptySectionProps = { section: ExploreSection; onRefresh: () => void };

/** For a section in which the destination has published nothing. */
export function EmptySection({ section, onRefresh }: EmptySectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SECTION_ICONS[section]}
      iconColor={section}
      title={t("explore.empty.title")}
      message={t("explore.empty.message")}
      action={{ label: t("explore.empty.refresh"), onPress: onRefresh }}
    />
  );
}
