import { useSetAtom } from "jotai";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SECTION_ICONS } from "@/components/categoryIcons";
import type { ExploreSection } from "@/domain/exploreSections";
import { useOpenExplore } from "@/hooks/navigation";
import { startTableSearchAtom } from "@/state/venueFilters";
import { ActionTile } from "@/ui/components/ActionTile";
import { Grid } from "@/ui/components/Grid";

const SHORTCUT_SECTIONS = ["stay", "dine", "events", "family"] as const;

export const Shortcuts = memo(function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const startTableSearch = useSetAtom(startTableSearchAtom);

  function openSection(section: ExploreSection): void {
    if (section === "dine") startTableSearch();
    openExplore(section);
  }

  return (
    <Grid>
      {SHORTCUT_SECTIONS.map(section => (
        <ActionTile
          key={section}
          label={t(`home.shortcuts.${section}`)}
          icon={SECTION_ICONS[section]}
          iconColor={section}
          onPress={() => openSection(section)}
        />
      ))}
    </Grid>
  );
});
