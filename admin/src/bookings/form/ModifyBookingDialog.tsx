import {
  type StaffBooking,
  type UpdateStaffBookingRequest,
  updateStaffBooking,
} from "@meltem/api-client";
import { zUpdateStaffBookingRequest } from "@meltem/api-client/zod";
import isEqual from "fast-deep-equal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { formatPhoneNumber } from "@/domain/phone";
import { FormDialog } from "@/forms/FormDialog";
import { useApiForm } from "@/forms/useApiForm";
import { BookingSummary } from "../actions/BookingSummary";
import { NotificationNotice } from "../actions/NotificationNotice";
import { reloadBooking } from "../bookingQueries";
import type { BookingCatalogue } from "./CatalogueLoader";
import { GuestFields } from "./GuestFields";
import { type PhoneBookingValues, toGuestRequest } from "./phoneBooking";
import { SelectionFields } from "./SelectionFields";
import { toRequestFields, toSelection } from "./selection";
import { useBookingOptions } from "./useBookingOptions";

interface ModifyValues extends PhoneBookingValues {
  version: number;
}

interface ModifyBookingDialogProps {
  booking: StaffBooking;
  catalogue: BookingCatalogue;
  onClose: () => void;
}

export function ModifyBookingDialog({
  booking,
  catalogue,
  onClose,
}: ModifyBookingDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm<ModifyValues, UpdateStaffBookingRequest, StaffBooking>({
    schema: zUpdateStaffBookingRequest.extend({
      refId: z.string(t("bookings.options.required")).optional(),
    }),
    initialValues: toValues(booking),
    toRequest,
    sendRequest: body => updateStaffBooking({ path: { id: booking.id }, body }),
    versioning: { loadLatest: () => reloadBooking(booking.id), toValues },
    successMessage: t("bookings.modify.success"),
    onSuccess: onClose,
    onError: refreshOptions,
  });
  const optionsQuery = useBookingOptions(form.values, booking);
  const isPhoneBooking = booking.source === "phone";

  function refreshOptions(): void {
    optionsQuery.refetch();
  }

  function toRequest(values: ModifyValues): object {
    const { version, note } = values;
    const guest = isPhoneBooking ? toGuestRequest(values) : {};
    // These can be edited even where the booking's room type or time is no longer offered.
    if (!isSelectionChanged(values, booking)) return { ...guest, version, note };
    return { ...toRequestFields(values, optionsQuery.data), ...guest, version };
  }

  return (
    <FormDialog
      title={t("bookings.modify.title")}
      form={form}
      isSubmitDisabled={!form.hasChanges() || optionsQuery.isLoading}
      onClose={onClose}
    >
      <BookingSummary booking={booking} />
      <NotificationNotice booking={booking} />
      <SelectionFields
        form={form}
        catalogue={catalogue}
        optionsQuery={optionsQuery}
        noteHint={booking.userId ? t("bookings.modify.noteHint") : undefined}
      />
      {isPhoneBooking && <GuestFields form={form} />}
    </FormDialog>
  );
}

function toValues(booking: StaffBooking): ModifyValues {
  return {
    ...toSelection(booking),
    guestName: booking.guestName ?? "",
    guestPhone: formatPhoneNumber(booking.guestPhone ?? ""),
    version: booking.version,
  };
}

/** Whether `values` change more than the note and the guest. */
function isSelectionChanged(values: ModifyValues, booking: StaffBooking): boolean {
  return !isEqual(values, { ...values, ...toSelection(booking), note: values.note });
}
