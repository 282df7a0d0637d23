import { Textarea } from "@mantine/core";
import { cancelEventSession, previewEventSessionCancellation } from "@meltem/api-client";
import { zCancelEventSessionRequest } from "@meltem/api-client/zod";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListSkeleton } from "@/components/ListSkeleton";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { FormDialog } from "@/forms/FormDialog";
import { useApiForm } from "@/forms/useApiForm";
import { AffectedBookings } from "./AffectedBookings";
import type { SessionDialogProps } from "./SessionProps";
import { SessionSummary } from "./SessionSummary";

export function CancelSessionDialog({ event, session, onClose }: SessionDialogProps): ReactElement {
  const { t } = useTranslation();
  const path = { id: session.id };
  const previewQuery = useQuery({
    queryKey: ["sessionCancellationPreview", session.id],
    queryFn: async () => (await previewEventSessionCancellation({ path })).data,
    // A cached preview could omit a booking that was made since.
    gcTime: 0,
  });
  const form = useApiForm({
    schema: zCancelEventSessionRequest,
    initialValues: { reason: "" },
    sendRequest: ({ reason }) => cancelEventSession({ path, body: { reason: reason || null } }),
    successMessage: t("sessions.cancel.success"),
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={t("sessions.cancel.title")}
      form={form}
      submitLabel={t("sessions.cancel.action")}
      cancelLabel={t("sessions.keep")}
      isDestructive
      isSubmitDisabled={!previewQuery.isSuccess}
      onClose={onClose}
    >
      <SessionSummary event={event} session={session} />
      <QueryView query={previewQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {preview =>
          preview.bookings.length === 0 ? (
            <Notice tone="info">{t("sessions.cancel.noBookings")}</Notice>
          ) : (
            <>
              <AffectedBookings {...preview} />
              <Textarea
                label={t("sessions.cancel.reason")}
                description={t("bookings.reasonHint")}
                autosize
                minRows={2}
                {...form.getInputProps("reason")}
              />
            </>
          )
        }
      </QueryView>
    </FormDialog>
  );
}
