import { Button } from "@mantine/core";
import { undoCheckIn } from "@meltem/api-client";
import { useMutation } from "@tanstack/react-query";
import { Undo2 } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showSuccessToast } from "@/core/toasts";

interface UndoCheckInButtonProps {
  bookingId: string;
  onSuccess?: () => void;
}

export function UndoCheckInButton({ bookingId, onSuccess }: UndoCheckInButtonProps): ReactElement {
  const { t } = useTranslation();
  const undo = useMutation({
    mutationFn: () => undoCheckIn({ path: { id: bookingId } }),
    onSuccess: () => showSuccessToast(t("checkIn.undone")),
  });
  return (
    <Button
      variant="default"
      leftSection={<Undo2 size={18} />}
      loading={undo.isPending}
      onClick={() => undo.mutate(undefined, { onSuccess })}
    >
      {t("checkIn.undo")}
    </Button>
  );
}
