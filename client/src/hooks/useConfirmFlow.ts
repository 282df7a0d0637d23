import type { Booking } from "@meltem/api-client";
import type { SignInReason } from "@/domain/signInReason";
import { getErrorCode } from "@/services/ApiError";
import { useBookingMutation } from "./bookings";
import { usePromptAfterBooking } from "./notificationPermission";
import { useIdempotencyKeys } from "./useIdempotencyKeys";
import { useRequireSignIn } from "./useRequireSignIn";

interface ConfirmFlowOptions<Body, Result> {
  signInReason: SignInReason;
  sendRequest(body: Body, headers: { "Idempotency-Key": string }): Promise<Result>;
  /** The bookings that the request created or changed. */
  getBookings(result: Result): Booking[];
  /** Neither callback runs if the visitor has left the screen. */
  onSuccess(result: Result): void;
  onError?(error: Error): void;
}

export interface ConfirmFlow<Body> {
  submitBody(body: Body): void;
  clearError(): void;
  submittedBody: Body | undefined;
  isPending: boolean;
  /** The server refused the request because the account has no name yet. */
  isNameRequired: boolean;
  error: Error | null;
}

/** Sends a booking request after any sign-in, at most once however often it is retried. */
export function useConfirmFlow<Body, Result>({
  signInReason,
  sendRequest,
  getBookings,
  onSuccess,
  onError,
}: ConfirmFlowOptions<Body, Result>): ConfirmFlow<Body> {
  const requireSignIn = useRequireSignIn(signInReason);
  const promptAfterBooking = usePromptAfterBooking();
  const { getKey, clearKeys } = useIdempotencyKeys();
  const mutation = useBookingMutation({
    sendRequest: (body: Body) => sendRequest(body, { "Idempotency-Key": getKey(body) }),
    getBookings,
  });
  const isNameRequired = getErrorCode(mutation.error) === "name_required";

  function handleSuccess(result: Result): void {
    clearKeys();
    onSuccess(result);
    promptAfterBooking();
  }

  function submitBody(body: Body): void {
    requireSignIn(() => mutation.mutate(body, { onSuccess: handleSuccess, onError }));
  }

  return {
    submitBody,
    clearError: mutation.reset,
    submittedBody: mutation.variables,
    isPending: mutation.isPending,
    isNameRequired,
    error: isNameRequired ? null : mutation.error,
  };
}
