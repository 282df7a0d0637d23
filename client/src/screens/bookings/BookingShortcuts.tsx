import type { Booking } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import Navigation from "lucide-react-native/icons/navigation";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { ActionTile } from "@/ui/components/ActionTile";
import { Grid } from "@/ui/components/Grid";

export function BookingShortcuts({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();

  return (
    <Grid columnCount={2}>
      <ActionTile
        icon={Navigation}
        label={t("directions.title")}
        onPress={() => navigation.navigate("Directions", { toId: booking.venueId })}
      />
      <ActionTile
        icon={Phone}
        label={t("bookings.detail.call")}
        onPress={() => openUrl(`tel:${booking.venuePhone}`)}
      />
    </Grid>
  );
}
