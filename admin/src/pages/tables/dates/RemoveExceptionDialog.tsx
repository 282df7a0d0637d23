import { saveTableSchedule } from "@meltem/api-client";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { queryClient } from "@/core/queryClient";
import { showSuccessToast } from "@/core/toasts";
import { useFormatters } from "@/hooks/useFormatters";
import type { ScheduleProps } from "../tableQueries";
import { removeDateExceptions } from "./exceptions";

interface RemoveExceptionDialogProps extends ScheduleProps {
  date: string;
  onClose: () => void;
}

export function RemoveExceptionDialog({
  venueId,
  schedule,
  date,
  onClose,
}: RemoveExceptionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const mutation = useMutation({
    mutationFn: () =>
      saveTableSchedule({ path: { venueId }, body: removeDateExceptions(schedule, date) }),
    onSuccess: () => showSuccessToast(t("tables.saved")),
    // After a stale version, the next attempt needs the latest schedule.
    onError: () => queryClient.invalidateQueries(),
    onSettled: onClose,
  });
  return (
    <ConfirmDialog
      title={t("tables.exceptions.remove.title")}
      confirmLabel={t("tables.exceptions.remove.confirm")}
      isPending={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      {t("tables.exceptions.remove.description", { date: formatLongDate(date) })}
    </ConfirmDialog>
  );
}
