import type { Booking } from "@meltem/api-client";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatPhoneNumber } from "@/domain/phone";
import { useFormatters } from "@/hooks/formatters";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { Button } from "@/ui/components/Button";
import { Sheet } from "@/ui/components/Sheet";
import { Text } from "@/ui/components/Text";

type CallVenueSheetProps = { booking: Booking; onClose(): void };

export function CallVenueSheet({ booking, onClose }: CallVenueSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const openUrl = useOpenUrl();
  const { venueName, venuePhone, modifiableUntil } = booking;

  return (
    <Sheet
      visible
      title={t("bookings.tooLate.title")}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={
        <Button
          icon={Phone}
          label={t("bookings.tooLate.call", { phone: formatPhoneNumber(venuePhone) })}
          onPress={() => openUrl(`tel:${venuePhone}`)}
        />
      }
    >
      <Text variant="bodyLarge" color="textSecondary">
        {t("bookings.tooLate.message", { venueName, deadline: formatDateTime(modifiableUntil) })}
      </Text>
    </Sheet>
  );
}
