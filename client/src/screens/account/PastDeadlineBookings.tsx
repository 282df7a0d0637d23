import type { Booking } from "@meltem/api-client";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BookingCard } from "@/components/booking/BookingCard";
import { formatPhoneNumber } from "@/domain/phone";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { FactRow } from "@/ui/components/FactRow";
import { ListCard } from "@/ui/components/ListCard";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { Text } from "@/ui/components/Text";
import { spacing } from "@/ui/tokens";

export function PastDeadlineBookings({ bookings }: { bookings: Booking[] }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <View style={styles.section}>
      <View>
        <SectionHeader variant="subheading" title={t("account.pastDeadline.title")} />
        <Text color="textSecondary">{t("account.pastDeadline.message")}</Text>
      </View>
      {bookings.map(booking => (
        <View key={booking.id} style={styles.booking}>
          <BookingCard booking={booking} />
          <ListCard>
            <FactRow
              icon={Phone}
              label={t("account.pastDeadline.call", { venue: booking.venueName })}
              value={formatPhoneNumber(booking.venuePhone)}
              onPress={() => openUrl(`tel:${booking.venuePhone}`)}
            />
          </ListCard>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginVertical: spacing.sm },
  booking: { gap: spacing.xs },
});
