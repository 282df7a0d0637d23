import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/ui/components/Button";
import { Sheet } from "@/ui/components/Sheet";
import type { ResultKind } from "./ResultCount";

type FilterSheetProps = {
  visible: boolean;
  title: string;
  resultCount: number;
  resultKind?: ResultKind;
  onClear: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** Choices apply at once, so the main button shows the live `resultCount` and only closes. */
export function FilterSheet({
  resultCount,
  resultKind,
  onClear,
  ...sheetProps
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      closeLabel={t("common.close")}
      footer={
        <>
          <Button variant="secondary" label={t("explore.filters.clear")} onPress={onClear} />
          <Button
            label={t("explore.filters.showResults", { count: resultCount, context: resultKind })}
            onPress={sheetProps.onClose}
          />
        </>
      }
    />
  );
}
