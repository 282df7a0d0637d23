import type { Booking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getIstanbulDate, getIstanbulTime } from "@/domain/time";
import { useBookingFormatters } from "@/hooks/useBookingFormatters";
import { useFormatters } from "@/hooks/useFormatters";
import { Text } from "@/ui/components/Text";
import { spacing } from "@/ui/tokens";

export function TicketFacts({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const { formatOvernight } = useBookingFormatters();
  const { kind, startAt, endAt, guests, children } = booking;
  const startDate = formatDate(getIstanbulDate(startAt));
  const hasEndTime = kind === "event" || kind === "package";
  const overnight = formatOvernight(booking.serviceDate, startAt);

  return (
    <View style={styles.facts}>
      {kind === "room" ? (
        <>
          <Fact label={t("bookings.ticket.checkIn")} value={startDate} />
          <Fact label={t("bookings.ticket.checkOut")} value={formatDate(getIstanbulDate(endAt))} />
        </>
      ) : (
        <>
          <Fact label={t("bookings.ticket.date")} value={startDate} />
          <Fact
            label={t(kind === "boat" ? "bookings.ticket.departure" : "bookings.ticket.time")}
            value={hasEndTime ? formatTimeRange(startAt, endAt) : getIstanbulTime(startAt)}
          />
        </>
      )}
      <Fact
        label={t(children === guests ? "bookings.ticket.children" : "bookings.ticket.guests")}
        value={String(guests)}
      />
      {overnight && (
        <Text variant="caption" color="accent" style={styles.overnight}>
          {overnight}
        </Text>
      )}
    </View>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    rowGap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  fact: { flexGrow: 1, flexShrink: 1 },
  overnight: { width: "100%" },
});
