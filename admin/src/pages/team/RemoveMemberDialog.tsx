import { removeStaffMember, type StaffMember } from "@meltem/api-client";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { restartConsole } from "@/core/session";
import { showSuccessToast } from "@/core/toasts";
import { useCurrentMember } from "@/hooks/useCurrentMember";

interface RemoveMemberDialogProps {
  member: StaffMember;
  onClose: () => void;
}

export function RemoveMemberDialog({
  member: { id, name },
  onClose,
}: RemoveMemberDialogProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentMember = useCurrentMember().id === id;
  const removal = useMutation({
    mutationFn: () => removeStaffMember({ path: { id } }),
    onSuccess: () => {
      if (isCurrentMember) restartConsole();
      showSuccessToast(t("team.remove.success", { name }));
      onClose();
    },
  });

  return (
    <ConfirmDialog
      title={t("team.remove.title", { name })}
      confirmLabel={t("team.remove.confirm")}
      isDestructive
      isPending={removal.isPending}
      onConfirm={() => removal.mutate()}
      onClose={onClose}
    >
      {isCurrentMember ? t("team.remove.ownDescription") : t("team.remove.description")}
    </ConfirmDialog>
  );
}
