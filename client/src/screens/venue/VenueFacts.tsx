import type { Venue } from "@meltem/api-client";
import Baby from "lucide-react-native/icons/baby";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ContactRows } from "@/components/venue/ContactRows";
import { OpeningHoursRow } from "@/components/venue/OpeningHoursRow";
import { formatAgeRange } from "@/domain/events/eventLabels";
import { hasOpeningHours } from "@/domain/venues/openingHours";
import { FactRow } from "@/ui/components/FactRow";

export function VenueFacts({ venue }: { venue: Venue }): ReactElement {
  const { t } = useTranslation();
  const { hotel } = venue;
  const ageRange = formatAgeRange(venue, t);

  return (
    <View>
      {hasOpeningHours(venue) && <OpeningHoursRow schedule={venue} />}
      {hotel && (
        <FactRow
          icon={KeyRound}
          label={t("venue.checkTimes")}
          value={t("venue.checkTimesValue", {
            checkIn: hotel.checkInTime,
            checkOut: hotel.checkOutTime,
          })}
        />
      )}
      {ageRange && <FactRow icon={Baby} label={t("venue.suitableFor")} value={ageRange} />}
      <ContactRows phone={venue.phone} email={venue.email} />
    </View>
  );
}
