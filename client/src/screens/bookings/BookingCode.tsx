import type { Booking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { isUpcoming } from "@/domain/bookings/bookingRules";
import { getIstanbulTime } from "@/domain/time";
import { useNow } from "@/hooks/useNow";
import { Text } from "@/ui/components/Text";
import { spacing } from "@/ui/tokens";

const QR_CODE_SIZE = 148;
const CODE_GROUP_LENGTH = 4;

/** The booking's code, with its QR code for as long as it can admit anyone. */
export function BookingCode({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { code, kind, status, checkedInAt } = booking;
  const hasQrCode = isUpcoming(booking, useNow());

  function getCaption(): string {
    if (!hasQrCode) return t("bookings.ticket.reference");
    if (status === "pending") return t("bookings.ticket.validOnceConfirmed");
    if (checkedInAt) return t("bookings.ticket.checkedIn", { time: getIstanbulTime(checkedInAt) });
    return `${t("bookings.ticket.showOnArrival")} ${t("bookings.payment", { context: kind })}`;
  }

  return (
    <View style={styles.container}>
      {hasQrCode && (
        <View accessible role="img" aria-label={t("bookings.ticket.qrCode")} style={styles.qrCode}>
          <QRCode value={code} size={QR_CODE_SIZE} />
        </View>
      )}
      <Text
        selectable
        // The spaces make a screen reader spell the code.
        aria-label={t("bookings.ticket.code", { code: [...code].join(" ") })}
        variant="heading"
        color={hasQrCode ? "text" : "textSecondary"}
        align="center"
        style={styles.code}
      >
        {`${code.slice(0, CODE_GROUP_LENGTH)} ${code.slice(CODE_GROUP_LENGTH)}`}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {getCaption()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  // A scanner needs a blank margin around the code.
  qrCode: { padding: spacing.md },
  code: { letterSpacing: 4 },
});
