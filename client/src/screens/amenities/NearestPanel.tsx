import Accessibility from "lucide-react-native/icons/accessibility";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { PoiPickerSheet } from "@/components/map/PoiPickerSheet";
import { StepFreeSwitch } from "@/components/map/StepFreeSwitch";
import { useLocationProblem } from "@/components/map/useLocationProblem";
import type { SiteLocation } from "@/domain/map/location";
import type { RouteEndpoint } from "@/domain/routing/endpoint";
import type { LocationResult } from "@/hooks/location";
import { ListCard } from "@/ui/components/ListCard";
import { ListRow } from "@/ui/components/ListRow";
import { Notice } from "@/ui/components/Notice";

type NearestPanelProps = LocationResult<SiteLocation> & {
  from: RouteEndpoint | null;
  /** Undefined selects the visitor's location. */
  onStartChange: (poiId: string | undefined) => void;
};

/** Where walking distances are measured from, and whether they avoid stairs. */
export function NearestPanel({
  from,
  location,
  requestLocation,
  onStartChange,
}: NearestPanelProps): ReactElement {
  const { t } = useTranslation();
  const problem = useLocationProblem(location, requestLocation);
  const [isPicking, setIsPicking] = useState(false);

  function describeStart(): string {
    if (from) return from.poi?.name ?? t("map.myLocation");
    return t(
      location.status === "locating"
        ? "map.location.locating"
        : "directions.endpoints.fromId.choose",
    );
  }

  function selectStart(poiId: string | undefined): void {
    setIsPicking(false);
    onStartChange(poiId);
  }

  return (
    <>
      {!from && problem && (
        <Notice {...problem} tone="warning" message={t("amenities.pickStart")} />
      )}
      <ListCard>
        <ListRow
          icon={from && !from.poi ? LocateFixed : MapPin}
          title={t("amenities.walkingFrom")}
          subtitle={describeStart()}
          onPress={() => setIsPicking(true)}
        />
        <StepFreeSwitch icon={Accessibility} />
      </ListCard>
      {isPicking && (
        <PoiPickerSheet
          title={t("directions.endpoints.fromId.choose")}
          onClose={() => setIsPicking(false)}
          onSelect={poi => selectStart(poi.id)}
          onSelectLocation={() => selectStart(undefined)}
        />
      )}
    </>
  );
}
