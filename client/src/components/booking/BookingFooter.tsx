import {
  type Booking,
  type BookingKind,
  type CreateBookingRequest,
  createBooking,
  updateBooking,
} from "@meltem/api-client";
import { CommonActions, StackActions, useIsFocused, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isNoteValid, isSameInventory } from "@/domain/bookings/bookingRules";
import type { SignInReason } from "@/domain/signInReason";
import { useUpcomingBookingsQuery } from "@/hooks/bookings";
import { useConfirmFlow } from "@/hooks/useConfirmFlow";
import type { Action } from "@/ui/components/Button";
import { showToast } from "@/ui/showToast";
import { ConfirmFooter, type ConfirmFooterText } from "./ConfirmFooter";

type BookingFooterProps = Partial<ConfirmFooterText> & {
  /** Null while the selection is incomplete, which disables the button. */
  request: CreateBookingRequest | null;
  /** Changes this booking to match `request`, instead of creating one. */
  bookingId?: string;
  missingInputAction?: Action;
  onError?(error: Error): void;
};

function getSignInReason(kind: BookingKind | undefined): SignInReason {
  return kind === "table" || kind === "room" ? kind : "event";
}

/** True, for one, after a request that timed out on the phone but succeeded on the server. */
function useIsAlreadyBooked(request: CreateBookingRequest | null, bookingId?: string): boolean {
  const { data: bookings = [] } = useUpcomingBookingsQuery();
  // A screen that is animating out would report the booking that it has just made.
  const isFocused = useIsFocused();
  if (!request || !isFocused) return false;
  return bookings.some(booking => booking.id !== bookingId && isSameInventory(request, booking));
}

/** The last child of every booking screen. It books or changes, then opens the booking. */
export function BookingFooter({
  request,
  bookingId,
  missingInputAction,
  onError,
  label,
  summary,
  hint,
}: BookingFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAlreadyBooked = useIsAlreadyBooked(request, bookingId);

  // Only the tabs stay underneath, so Back never returns to a step of the form.
  function openNewBooking({ id }: Booking): void {
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: "BookingDetail", params: { bookingId: id } }],
      }),
    );
  }

  function returnToChangedBooking({ id, changeRequest }: Booking): void {
    navigation.dispatch(StackActions.popTo("BookingDetail", { bookingId: id }));
    showToast({ message: t(changeRequest ? "bookings.changeRequested" : "bookings.changed") });
  }

  const flow = useConfirmFlow({
    signInReason: getSignInReason(request?.kind),
    sendRequest: async (body: CreateBookingRequest, headers) => {
      if (!bookingId) return (await createBooking({ body, headers })).data;
      const { kind, ...changes } = body;
      return (await updateBooking({ path: { id: bookingId }, body: changes })).data;
    },
    getBookings: booking => [booking],
    onSuccess: bookingId ? returnToChangedBooking : openNewBooking,
    onError,
  });
  const { submittedBody } = flow;
  const hasPickedAnother = request && submittedBody && !isSameInventory(request, submittedBody);

  return (
    <ConfirmFooter
      summary={summary}
      hint={isAlreadyBooked && !flow.isPending ? t("bookings.alreadyBooked") : hint}
      label={label ?? t(bookingId ? "bookings.saveChanges" : "common.confirm")}
      flow={hasPickedAnother ? { ...flow, error: null } : flow}
      body={isNoteValid(request?.note) ? request : null}
      missingInputAction={missingInputAction}
    />
  );
}
