import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ConfirmDialog";

interface DiscardChangesDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesDialog({
  onDiscard,
  onClose,
}: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t("forms.discard.title")}
      confirmLabel={t("forms.discard.confirm")}
      cancelLabel={t("forms.discard.cancel")}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    >
      {t("forms.discard.description")}
    </ConfirmDialog>
  );
}
