import { Button } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { Archive, ArchiveRestore, Trash2 } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { showSuccessToast } from "@/core/toasts";
import { ConfirmDialog } from "../ConfirmDialog";
import { DeleteDialog, type Deletion } from "./DeleteDialog";

interface Archiving {
  isArchived: boolean;
  archiveRow: () => Promise<unknown>;
  restoreRow: () => Promise<unknown>;
}

interface ContentActionsProps extends Deletion {
  archiving?: Archiving;
}

/** The Archive, Restore and Delete buttons of an editor's header. */
export function ContentActions({ archiving, ...deletion }: ContentActionsProps): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<"archive" | "delete" | null>(null);
  const { name } = deletion;

  function closeDialog(): void {
    setDialog(null);
  }

  return (
    <>
      {archiving?.isArchived && <RestoreButton name={name} restoreRow={archiving.restoreRow} />}
      {archiving?.isArchived === false && (
        <Button
          variant="default"
          leftSection={<Archive size={18} />}
          onClick={() => setDialog("archive")}
        >
          {t("content.archive.action")}
        </Button>
      )}
      <Button
        variant="default"
        c="red"
        leftSection={<Trash2 size={18} />}
        onClick={() => setDialog("delete")}
      >
        {t("content.delete.action")}
      </Button>
      {dialog === "archive" && archiving && (
        <ArchiveDialog name={name} archiveRow={archiving.archiveRow} onClose={closeDialog} />
      )}
      {dialog === "delete" && (
        <DeleteDialog
          {...deletion}
          onArchive={archiving?.isArchived === false ? () => setDialog("archive") : undefined}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

function RestoreButton({
  name,
  restoreRow,
}: { name: string } & Pick<Archiving, "restoreRow">): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: restoreRow,
    onSuccess: () => showSuccessToast(t("content.restore.success", { name })),
  });
  return (
    <Button
      variant="default"
      leftSection={<ArchiveRestore size={18} />}
      loading={mutation.isPending}
      onClick={() => mutation.mutate()}
    >
      {t("content.restore.action")}
    </Button>
  );
}

interface ArchiveDialogProps extends Pick<Archiving, "archiveRow"> {
  name: string;
  onClose: () => void;
}

function ArchiveDialog({ name, archiveRow, onClose }: ArchiveDialogProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: archiveRow,
    onSuccess: () => {
      showSuccessToast(t("content.archive.success", { name }));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      title={t("content.archive.title", { name })}
      confirmLabel={t("content.archive.action")}
      isPending={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      {t("content.archive.description")}
    </ConfirmDialog>
  );
}
