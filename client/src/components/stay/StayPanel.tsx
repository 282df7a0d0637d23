import type { Booking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/ui/components/Card";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { spacing } from "@/ui/tokens";
import { NightlyRates } from "./NightlyRates";

/** The prices of a stay. It renders nothing for other kinds of booking. */
export function StayPanel({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  if (booking.totalPrice === null) return null;

  return (
    <Card style={styles.card}>
      <SectionHeader variant="subheading" title={t("stay.yourStay")} />
      <NightlyRates nights={booking.nights} totalPrice={booking.totalPrice} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
