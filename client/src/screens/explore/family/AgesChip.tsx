import { useAtom } from "jotai";
import Baby from "lucide-react-native/icons/baby";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FilterSheet } from "@/components/filters/FilterSheet";
import { formatAges } from "@/domain/events/eventLabels";
import type { FamilyFilters } from "@/domain/events/familyFilters";
import { childAgesAtom } from "@/state/childAges";
import { Chip } from "@/ui/components/Chip";
import { SwitchRow } from "@/ui/components/SwitchRow";
import { joinLabels } from "@/ui/joinLabels";
import { SavedAgesEditor } from "./SavedAgesEditor";

type AgesChipProps = {
  ageMatch: FamilyFilters["ageMatch"];
  resultCount: number;
  onChange(ageMatch: FamilyFilters["ageMatch"]): void;
};

/** Edits the children's ages that the phone remembers, and filters by them. */
export function AgesChip({ ageMatch, resultCount, onChange }: AgesChipProps): ReactElement {
  const { t } = useTranslation();
  const [ages, setAges] = useAtom(childAgesAtom);
  const [isOpen, setIsOpen] = useState(false);
  const title = t("family.filters.ages");
  const summary = ageMatch !== "ignored" && ages.length > 0 ? formatAges(ages, t) : undefined;

  function openSheet(): void {
    if (ageMatch === "ignored") onChange("every");
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        role="button"
        icon={Baby}
        label={summary ?? title}
        aria-label={joinLabels(title, summary)}
        selected={summary !== undefined}
        onPress={openSheet}
      />
      <FilterSheet
        visible={isOpen}
        title={title}
        resultCount={resultCount}
        onClear={() => setAges([])}
        onClose={() => setIsOpen(false)}
      >
        <SavedAgesEditor ages={ages} onChange={setAges} />
        <SwitchRow
          title={t("family.filters.partialMatches")}
          value={ageMatch === "some"}
          disabled={ages.length < 2}
          onChange={isOn => onChange(isOn ? "some" : "every")}
        />
      </FilterSheet>
    </>
  );
}
