import type { Booking } from "@meltem/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BookingCard } from "@/components/booking/BookingCard";
import { MutationNotice } from "@/components/MutationNotice";
import { useCancelBookingsMutation } from "@/hooks/bookings";
import { useIsOffline } from "@/hooks/useIsOffline";
import { Button } from "@/ui/components/Button";
import { ConfirmSheet } from "@/ui/components/ConfirmSheet";
import { spacing } from "@/ui/tokens";

export function CancellableBookings({ bookings }: { bookings: Booking[] }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mutation = useCancelBookingsMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = bookings.length;

  function cancelBookings(): void {
    mutation.mutate(bookings);
  }

  return (
    <View style={styles.list}>
      {bookings.map(booking => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
      <Button
        label={t("account.cancellation.action", { count })}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t("account.cancellation.title", { count })}
        message={t("account.cancellation.message")}
        confirmLabel={t("account.cancellation.confirm")}
        cancelLabel={t("account.cancellation.keep", { count })}
        closeLabel={t("common.close")}
        loading={mutation.isPending}
        disabled={isOffline}
        onConfirm={cancelBookings}
        onClose={() => setIsConfirming(false)}
      >
        <MutationNotice error={mutation.error} onRetry={cancelBookings} />
      </ConfirmSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
