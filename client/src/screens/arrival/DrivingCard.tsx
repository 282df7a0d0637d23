import type { Origin } from "@meltem/api-client";
import ExternalLink from "lucide-react-native/icons/external-link";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useLocationProblem } from "@/components/map/useLocationProblem";
import { estimateDrive } from "@/domain/driving/estimate";
import type { Coordinates } from "@/domain/map/coordinates";
import { useDeviceLocation } from "@/hooks/location";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { getDrivingUrl } from "@/services/getDrivingUrl";
import { Button } from "@/ui/components/Button";
import { Card } from "@/ui/components/Card";
import { Notice } from "@/ui/components/Notice";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { spacing } from "@/ui/tokens";
import { AddressForm } from "./AddressForm";
import { EstimateSummary } from "./EstimateSummary";
import type { AddressMatch } from "./useAddressSearch";

type DrivingCardProps = { destination: Coordinates; origins: Origin[] };

export function DrivingCard({ destination, origins }: DrivingCardProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [source, setSource] = useState<"location" | "address" | null>(null);
  const [addressMatch, setAddressMatch] = useState<AddressMatch | null>(null);
  const { location, requestLocation } = useDeviceLocation(source === "location");
  const locationProblem = useLocationProblem(location, requestLocation);

  const problem = source === "location" ? locationProblem : null;
  const position =
    source === "location" && location.status === "located" ? location.position : null;
  const isTyping = source === "address" || problem !== null;
  const typedStart = isTyping ? addressMatch : null;
  const start = typedStart ?? position;

  function routeFromLocation(): void {
    setSource("location");
    requestLocation();
  }

  function routeFromAddress(): void {
    setSource("address");
    setAddressMatch(null);
  }

  const switchAction =
    source === "address"
      ? { label: t("map.myLocation"), onPress: routeFromLocation }
      : { label: t("arrival.typeAddress"), onPress: routeFromAddress };

  return (
    <Card style={styles.card}>
      <SectionHeader
        variant="subheading"
        title={t("arrival.drivingTime")}
        action={problem ? undefined : switchAction}
      />
      {problem && <Notice {...problem} tone="warning" message={t("arrival.typeInstead")} />}
      {isTyping && (
        <AddressForm origins={origins} match={addressMatch} onMatchChange={setAddressMatch} />
      )}
      {!isTyping && !start && (
        <Button
          icon={LocateFixed}
          label={t("arrival.routeFromLocation")}
          loading={source === "location" && location.status === "locating"}
          onPress={routeFromLocation}
        />
      )}
      {start && (
        <EstimateSummary
          estimate={estimateDrive(start, destination, origins)}
          startName={typedStart?.name}
        />
      )}
      <Button
        variant={start ? "primary" : "secondary"}
        icon={ExternalLink}
        label={t("arrival.openInMaps")}
        onPress={() => openUrl(getDrivingUrl(destination, typedStart?.name))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
