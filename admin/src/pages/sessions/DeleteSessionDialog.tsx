import { Stack } from "@mantine/core";
import { deleteEventSession } from "@meltem/api-client";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { Dialog } from "@/components/Dialog";
import { ErrorNotice } from "@/components/ErrorNotice";
import { getProblem } from "@/core/problems";
import { showSuccessToast } from "@/core/toasts";
import type { SessionDialogProps } from "./SessionProps";
import { SessionSummary } from "./SessionSummary";

interface DeleteSessionDialogProps extends SessionDialogProps {
  /** Offered when bookings prevent the deletion. */
  onCancelSession?: () => void;
}

export function DeleteSessionDialog({
  event,
  session,
  onCancelSession,
  onClose,
}: DeleteSessionDialogProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useMutation({
    mutationFn: () => deleteEventSession({ path: { id: session.id } }),
    onSuccess: () => {
      showSuccessToast(t("sessions.delete.success"));
      onClose();
    },
    meta: { showsErrorInline: true },
  });
  // Cancelled bookings also prevent it, and only the server knows of those.
  const hasBookings =
    session.bookedCount > 0 || getProblem(mutation.error)?.code === "has_bookings";

  if (hasBookings && onCancelSession) {
    return (
      <ConfirmDialog
        key="refusal"
        title={t("sessions.delete.refusedTitle")}
        confirmLabel={t("sessions.delete.reviewCancellation")}
        cancelLabel={t("sessions.keep")}
        onConfirm={onCancelSession}
        onClose={onClose}
      >
        {t("content.delete.refusals.has_bookings")} {t("sessions.delete.cancelInstead")}
      </ConfirmDialog>
    );
  }
  if (hasBookings) {
    return (
      <Dialog title={t("sessions.delete.refusedTitle")} fz="sm" onClose={onClose}>
        {t("content.delete.refusals.has_bookings")}
      </Dialog>
    );
  }
  return (
    <ConfirmDialog
      title={t("sessions.delete.title")}
      confirmLabel={t("content.delete.action")}
      cancelLabel={t("sessions.keep")}
      isDestructive
      isPending={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      <Stack gap="sm">
        <SessionSummary event={event} session={session} />
        {t("content.delete.irreversible")}
        <ErrorNotice error={mutation.error} />
      </Stack>
    </ConfirmDialog>
  );
}
