import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/ui/components/ConfirmSheet";

export function DiscardSheet(props: { onConfirm(): void; onClose(): void }): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...props}
      visible
      destructive
      title={t("plan.discard.title")}
      message={t("plan.discard.message")}
      confirmLabel={t("plan.discard.confirm")}
      cancelLabel={t("plan.discard.keepEditing")}
      closeLabel={t("common.close")}
    />
  );
}
