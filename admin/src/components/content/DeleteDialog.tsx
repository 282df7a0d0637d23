import { Stack } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate } from "react-router";
import { getProblem } from "@/core/problems";
import { showSuccessToast } from "@/core/toasts";
import { DISCARD_CHANGES_STATE } from "@/hooks/unsavedChanges";
import { ConfirmDialog } from "../ConfirmDialog";
import { Dialog } from "../Dialog";
import { ErrorNotice } from "../ErrorNotice";

export interface Deletion {
  name: string;
  /** What else the deletion affects. */
  deleteWarning: string;
  deleteRow: () => Promise<unknown>;
  /** The page to open after the deletion. */
  listPath: string;
}

interface DeleteDialogProps extends Deletion {
  /** Offered when the server refuses the deletion. */
  onArchive?: () => void;
  onClose: () => void;
}

export function DeleteDialog({
  name,
  deleteWarning,
  deleteRow,
  listPath,
  onArchive,
  onClose,
}: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const mutation = useMutation({
    mutationFn: deleteRow,
    onSuccess: () => {
      showSuccessToast(t("content.delete.success", { name }));
      onClose();
      navigate(listPath, { replace: true, state: DISCARD_CHANGES_STATE });
    },
    meta: { showsErrorInline: true },
  });

  const code = getProblem(mutation.error)?.code;
  if (code === "has_bookings" || code === "in_use") {
    const title = t("content.delete.refusedTitle", { name });
    const reason = t(`content.delete.refusals.${code}`);
    return onArchive ? (
      <ConfirmDialog
        key="refusal"
        title={title}
        confirmLabel={t("content.archive.action")}
        onConfirm={onArchive}
        onClose={onClose}
      >
        {reason} {t("content.delete.archiveInstead")}
      </ConfirmDialog>
    ) : (
      <Dialog title={title} fz="sm" onClose={onClose}>
        {reason} {t("content.archive.notice")}
      </Dialog>
    );
  }

  return (
    <ConfirmDialog
      title={t("content.delete.title", { name })}
      confirmLabel={t("content.delete.action")}
      isDestructive
      isPending={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      <Stack gap="sm">
        <span>
          {deleteWarning} {t("content.delete.irreversible")}
        </span>
        <ErrorNotice error={mutation.error} />
      </Stack>
    </ConfirmDialog>
  );
}
