import type { Event, Venue } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MiniMap } from "@/components/map/MiniMap";
import { joinFacts } from "@/domain/joinFacts";
import { useOpenVenue } from "@/hooks/navigation";
import { Button } from "@/ui/components/Button";
import { ButtonRow } from "@/ui/components/ButtonRow";
import { FactRow } from "@/ui/components/FactRow";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { spacing } from "@/ui/tokens";

type EventLocationProps = { event: Event; venue: Venue; children?: ReactNode };

/** `children` are further buttons, beside Directions. */
export function EventLocation({ event, venue, children }: EventLocationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openVenue = useOpenVenue();
  const access = venue.features.includes("stepFree") ? t("catalogue.features.stepFree") : undefined;

  return (
    <View style={styles.section}>
      <SectionHeader title={t("events.location")} />
      <FactRow
        icon={MapPin}
        label={joinFacts(venue.locationName, access)}
        value={venue.name}
        onPress={() => openVenue(venue)}
      />
      <MiniMap venue={venue} style={styles.map} />
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          icon={Navigation}
          label={t(event.boat ? "events.boat.directions" : "directions.title")}
          onPress={() => navigation.navigate("Directions", { toId: venue.id })}
        />
        {children}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  map: { marginBottom: spacing.xs },
});
