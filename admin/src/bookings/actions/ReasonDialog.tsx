import { Text, Textarea } from "@mantine/core";
import {
  cancelStaffBooking,
  type DeclineRequest,
  declineBooking,
  declineChangeRequest,
  type StaffBooking,
} from "@meltem/api-client";
import { zCancelBookingRequest, zDeclineRequest } from "@meltem/api-client/zod";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/forms/FormDialog";
import { useApiForm } from "@/forms/useApiForm";
import { reloadBooking } from "../bookingQueries";
import { BookingSummary } from "./BookingSummary";
import { NotificationNotice } from "./NotificationNotice";

const optionalReasonSchema = zDeclineRequest.extend({
  reason: zCancelBookingRequest.shape.reason.transform(reason => reason ?? ""),
});

const REASON_ACTIONS = {
  decline: { schema: zDeclineRequest, sendRequest: declineBooking },
  declineChange: { schema: zDeclineRequest, sendRequest: declineChangeRequest },
  cancel: { schema: optionalReasonSchema, sendRequest: cancelStaffBooking },
};

export type ReasonAction = keyof typeof REASON_ACTIONS;

interface ReasonDialogProps {
  action: ReasonAction;
  booking: StaffBooking;
  onClose: () => void;
}

export function ReasonDialog({ action, booking, onClose }: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  // The summary shows the version that the form will send.
  const [visibleBooking, setVisibleBooking] = useState(booking);
  const { schema, sendRequest } = REASON_ACTIONS[action];

  async function loadLatest(): Promise<StaffBooking> {
    const latestBooking = await reloadBooking(booking.id);
    setVisibleBooking(latestBooking);
    return latestBooking;
  }

  const form = useApiForm({
    schema,
    initialValues: toValues(booking),
    sendRequest: body => sendRequest({ path: { id: booking.id }, body }),
    versioning: { loadLatest, toValues },
    successMessage: t(`bookings.${action}.success`),
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title={t(`bookings.${action}.title`)}
      submitLabel={t(`bookings.${action}.submit`)}
      cancelLabel={t("common.back")}
      isDestructive
      form={form}
      onClose={onClose}
    >
      <BookingSummary booking={visibleBooking} />
      <Text size="sm">{t(`bookings.${action}.description`)}</Text>
      <Textarea
        label={t(
          action === "cancel" ? "bookings.fields.optionalReason" : "bookings.fields.requiredReason",
        )}
        description={booking.userId && t("bookings.reasonHint")}
        autosize
        minRows={3}
        data-autofocus
        {...form.getInputProps("reason")}
      />
      <NotificationNotice booking={visibleBooking} />
    </FormDialog>
  );
}

function toValues({ version }: StaffBooking): DeclineRequest {
  return { version, reason: "" };
}
