import type { Booking } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Navigation from "lucide-react-native/icons/navigation";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AddToPlan } from "@/components/plan/AddToPlan";
import { useAddToCalendar } from "@/hooks/useAddToCalendar";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { ActionTile } from "@/ui/components/ActionTile";
import { Grid } from "@/ui/components/Grid";

export function BookingShortcuts({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const addToCalendar = useAddToCalendar(booking);

  return (
    <Grid>
      <ActionTile
        icon={Navigation}
        label={t("directions.title")}
        onPress={() => navigation.navigate("Directions", { toId: booking.venueId })}
      />
      <AddToPlan target={{ booking }}>{action => <ActionTile {...action} />}</AddToPlan>
      <ActionTile
        icon={CalendarPlus}
        label={t("bookings.detail.calendar")}
        onPress={addToCalendar}
      />
      <ActionTile
        icon={Phone}
        label={t("bookings.detail.call")}
        onPress={() => openUrl(`tel:${booking.venuePhone}`)}
      />
    </Grid>
  );
}
