import { createPhoneBooking, type StaffBooking } from "@meltem/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { addDays, getIstanbulDate } from "@/domain/time";
import { FormDialog } from "@/forms/FormDialog";
import { useApiForm } from "@/forms/useApiForm";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import type { BookingCatalogue } from "./CatalogueLoader";
import { GuestFields } from "./GuestFields";
import { OfferFields } from "./OfferFields";
import type { Offer, OfferChoice } from "./offers";
import {
  createOfferValues,
  createPhoneBookingSchema,
  type PhoneBookingFields,
  type PhoneBookingValues,
  toGuestRequest,
} from "./phoneBooking";
import { SelectionFields } from "./SelectionFields";
import { toRequestFields } from "./selection";
import { useBookingOptions } from "./useBookingOptions";

interface PhoneBookingFormProps {
  catalogue: BookingCatalogue;
  offers: Offer[];
  initialChoice: OfferChoice;
  onClose: () => void;
}

export function PhoneBookingForm({
  catalogue,
  offers,
  initialChoice,
  onClose,
}: PhoneBookingFormProps): ReactElement {
  const { t } = useTranslation();
  const [, updateParameters] = useUrlParameters();
  // One key for the life of the form, so that a retry after a timeout books nothing twice.
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const today = getIstanbulDate(new Date());
  const form = useApiForm<PhoneBookingValues, PhoneBookingFields, StaffBooking>({
    schema: createPhoneBookingSchema(t),
    initialValues: {
      ...createOfferValues(initialChoice, catalogue),
      date: today,
      checkOut: addDays(today, 1),
      note: "",
      guestName: "",
      guestPhone: "",
    },
    toRequest,
    sendRequest: ({ guestName, guestPhone, ...booking }) =>
      createPhoneBooking({
        headers: { "Idempotency-Key": idempotencyKey },
        body: { guestName, guestPhone, booking },
      }),
    successMessage: t("bookings.create.success"),
    onSuccess: ({ id }) => {
      onClose();
      updateParameters({ bookingId: id });
    },
    onError: refreshOptions,
  });
  const optionsQuery = useBookingOptions(form.values);

  function refreshOptions(): void {
    optionsQuery.refetch();
  }

  function toRequest(values: PhoneBookingValues): object {
    const { offerId } = values;
    return { ...toRequestFields(values, optionsQuery.data), ...toGuestRequest(values), offerId };
  }

  return (
    <FormDialog
      title={t("bookings.create.title")}
      submitLabel={t("bookings.create.submit")}
      form={form}
      isSubmitDisabled={optionsQuery.isLoading}
      onClose={onClose}
    >
      <OfferFields
        form={form}
        offers={offers}
        onChange={choice => form.setValues(createOfferValues(choice, catalogue, form.values))}
      />
      <SelectionFields form={form} catalogue={catalogue} optionsQuery={optionsQuery} />
      <GuestFields form={form} />
    </FormDialog>
  );
}
