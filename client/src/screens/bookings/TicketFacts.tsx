import type { Booking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Formatters } from "@/domain/formatters";
import { getIstanbulDate, getIstanbulTime } from "@/domain/time";
import { useBookingFormatters, useFormatters } from "@/hooks/formatters";
import { Text } from "@/ui/components/Text";
import { joinLabels } from "@/ui/joinLabels";
import { spacing } from "@/ui/tokens";

interface TicketFact {
  name: "date" | "time" | "boarding" | "departure" | "checkIn" | "checkOut" | "guests" | "children";
  value: string;
}

function listScheduleFacts(
  { kind, startAt, endAt, boardingAt }: Booking,
  { formatDate, formatTimeRange }: Formatters,
): TicketFact[] {
  const startDate = formatDate(getIstanbulDate(startAt));
  if (kind === "room") {
    return [
      { name: "checkIn", value: startDate },
      { name: "checkOut", value: formatDate(getIstanbulDate(endAt)) },
    ];
  }
  if (boardingAt) {
    return [
      { name: "date", value: startDate },
      { name: "boarding", value: getIstanbulTime(boardingAt) },
      { name: "departure", value: getIstanbulTime(startAt) },
    ];
  }
  const time = kind === "table" ? getIstanbulTime(startAt) : formatTimeRange(startAt, endAt);
  return [
    { name: "date", value: startDate },
    { name: "time", value: time },
  ];
}

export function TicketFacts({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatOvernight } = useBookingFormatters();
  const { serviceDate, startAt, guests, children } = booking;
  const overnight = formatOvernight(serviceDate, startAt);
  const facts: TicketFact[] = [
    ...listScheduleFacts(booking, formatters),
    { name: children === guests ? "children" : "guests", value: String(guests) },
  ];

  return (
    <View style={styles.facts}>
      {facts.map(({ name, value }) => {
        const label = t(`bookings.ticket.${name}`);
        return (
          <View key={name} accessible aria-label={joinLabels(label, value)} style={styles.fact}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
        );
      })}
      {overnight && (
        <Text variant="caption" color="accent" style={styles.overnight}>
          {overnight}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    rowGap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  fact: { flexGrow: 1, flexShrink: 1 },
  overnight: { width: "100%" },
});
