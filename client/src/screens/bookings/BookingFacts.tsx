import type { Booking } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import Accessibility from "lucide-react-native/icons/accessibility";
import Anchor from "lucide-react-native/icons/anchor";
import Baby from "lucide-react-native/icons/baby";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { joinFacts } from "@/domain/joinFacts";
import { formatPhoneNumber } from "@/domain/phone";
import { getIstanbulTime } from "@/domain/time";
import { useBookingFormatters } from "@/hooks/formatters";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { Card } from "@/ui/components/Card";
import { FactRow } from "@/ui/components/FactRow";
import { spacing } from "@/ui/tokens";
import { NoteRow } from "./NoteRow";

export function BookingFacts({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatParty } = useBookingFormatters();
  const openUrl = useOpenUrl();
  const { kind, boat, guests, children, childAges, priceNote } = booking;
  const { venueId, venueName, venueLocationName, venuePhone } = booking;

  return (
    <Card style={styles.card}>
      <FactRow
        icon={boat ? Anchor : MapPin}
        label={t(boat ? "bookings.facts.pier" : "bookings.facts.venue")}
        value={
          venueName === venueLocationName ? venueName : joinFacts(venueName, venueLocationName)
        }
        onPress={() => navigation.navigate("VenueDetail", { venueId })}
      />
      {kind === "room" && (
        <FactRow
          icon={Clock}
          label={t("bookings.facts.stayTimes")}
          value={t("bookings.facts.stayTimesValue", {
            checkInTime: getIstanbulTime(booking.startAt),
            checkOutTime: getIstanbulTime(booking.endAt),
          })}
        />
      )}
      {boat && (
        <FactRow
          icon={Accessibility}
          label={t("bookings.facts.access")}
          value={t(boat.stepFreeBoarding ? "bookings.facts.stepFree" : "bookings.facts.steps")}
        />
      )}
      {children > 0 && children < guests && (
        <FactRow icon={Users} label={t("bookings.facts.party")} value={formatParty(booking)} />
      )}
      {childAges.length > 0 && (
        <FactRow
          icon={Baby}
          label={t("bookings.facts.childAges", { count: childAges.length })}
          value={childAges.join(", ")}
        />
      )}
      {priceNote ? (
        <FactRow icon={Wallet} label={t("bookings.facts.price")} value={priceNote} />
      ) : null}
      <NoteRow booking={booking} />
      <FactRow
        icon={Phone}
        label={t("bookings.facts.phone")}
        value={formatPhoneNumber(venuePhone)}
        onPress={() => openUrl(`tel:${venuePhone}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
