import type { Booking, BookingChangeRequest } from "@meltem/api-client";
import BedDouble from "lucide-react-native/icons/bed-double";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Wallet from "lucide-react-native/icons/wallet";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinFacts } from "@/domain/joinFacts";
import { useWithdrawChangeRequestMutation } from "@/hooks/bookings";
import { useBookingFormatters, useFormatters, useStayFormatters } from "@/hooks/formatters";
import { useIsOffline } from "@/hooks/useIsOffline";
import { Badge } from "@/ui/components/Badge";
import { Button } from "@/ui/components/Button";
import { Card } from "@/ui/components/Card";
import { ConfirmSheet } from "@/ui/components/ConfirmSheet";
import { FactRow } from "@/ui/components/FactRow";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { Text } from "@/ui/components/Text";
import { showToast } from "@/ui/showToast";
import { spacing } from "@/ui/tokens";
import { MutationNotice } from "../MutationNotice";

/** The open change request of a confirmed stay. It renders nothing without one. */
export function ChangeRequestPanel({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mutation = useWithdrawChangeRequestMutation(booking.id);
  // Holding the request keeps the sheet from reopening for a later one if the hotel answers first.
  const [requestToWithdraw, setRequestToWithdraw] = useState<BookingChangeRequest>();
  const { changeRequest } = booking;
  if (!changeRequest) return null;

  function closeSheet(): void {
    setRequestToWithdraw(undefined);
    mutation.reset();
  }

  function withdrawRequest(): void {
    mutation.mutate(undefined, {
      onSuccess: () => showToast({ message: t("stay.changeRequest.withdrawn") }),
    });
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        variant="subheading"
        title={t("stay.changeRequest.title")}
        trailing={<Badge tone="warning" label={t("stay.changeRequest.status")} />}
      />
      <RequestedStay changeRequest={changeRequest} />
      <Text variant="caption" color="textSecondary">
        {t("stay.changeRequest.explanation")}
      </Text>
      <Button
        compact
        variant="secondary"
        label={t("stay.changeRequest.withdraw")}
        disabled={isOffline}
        onPress={() => setRequestToWithdraw(changeRequest)}
      />
      <ConfirmSheet
        destructive
        visible={requestToWithdraw === changeRequest}
        title={t("stay.changeRequest.withdrawTitle")}
        message={t("stay.changeRequest.withdrawMessage")}
        confirmLabel={t("stay.changeRequest.confirmWithdraw")}
        cancelLabel={t("stay.changeRequest.keep")}
        closeLabel={t("common.close")}
        loading={mutation.isPending}
        disabled={isOffline}
        onConfirm={withdrawRequest}
        onClose={closeSheet}
      >
        <MutationNotice error={mutation.error} onRetry={withdrawRequest} />
      </ConfirmSheet>
    </Card>
  );
}

function RequestedStay({ changeRequest }: { changeRequest: BookingChangeRequest }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { formatParty } = useBookingFormatters();
  const { formatStayDates } = useStayFormatters();

  return (
    <View>
      <FactRow
        icon={CalendarDays}
        iconColor="warning"
        label={t("stay.changeRequest.dates")}
        value={formatStayDates(changeRequest)}
      />
      <FactRow
        icon={BedDouble}
        iconColor="warning"
        label={t("stay.changeRequest.room")}
        value={joinFacts(changeRequest.title, formatParty(changeRequest))}
      />
      <FactRow
        icon={Wallet}
        iconColor="warning"
        label={t("stay.changeRequest.total")}
        value={formatPrice(changeRequest.totalPrice)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
