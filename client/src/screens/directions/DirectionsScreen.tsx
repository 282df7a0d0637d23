import type BottomSheet from "@gorhom/bottom-sheet";
import { CommonActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { MapDataState } from "@/components/map/MapDataState";
import { PoiPickerSheet } from "@/components/map/PoiPickerSheet";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useSiteLocation } from "@/hooks/location";
import { radii } from "@/ui/tokens";
import { DirectionsMap } from "./DirectionsMap";
import { DirectionsPanel } from "./DirectionsPanel";
import { DirectionsSheet } from "./DirectionsSheet";
import { EndpointsCard } from "./EndpointsCard";
import { type DirectionsParams, useDirections } from "./useDirections";

const COLLAPSED_SHEET_FRACTION = 0.42;

export function DirectionsScreen({
  route,
}: StaticScreenProps<DirectionsParams | undefined>): ReactElement {
  const { t } = useTranslation();

  return (
    <MapDataState header={<ScreenHeader title={t("directions.title")} />}>
      <DirectionsView params={route.params ?? {}} />
    </MapDataState>
  );
}

function DirectionsView({ params }: { params: DirectionsParams }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useSafeAreaFrame();
  const locationResult = useSiteLocation(true);
  const directions = useDirections(params, locationResult.location);
  const [editedParam, setEditedParam] = useState<keyof DirectionsParams | null>(null);
  const sheetRef = useRef<BottomSheet>(null);

  // A selected step belongs to one route, and lapses when the route changes.
  const routeKey = directions.route?.nodes.map(node => node.id).join();
  const [selection, setSelection] = useState<{ routeKey?: string; stepIndex: number } | null>(null);
  const selectedStepIndex =
    selection && selection.routeKey === routeKey ? selection.stepIndex : null;

  const sheetHeight = Math.round(height * COLLAPSED_SHEET_FRACTION);

  function toggleStep(stepIndex: number): void {
    setSelection(stepIndex === selectedStepIndex ? null : { routeKey, stepIndex });
    sheetRef.current?.collapse();
  }

  function setEndpoint(param: keyof DirectionsParams, poiId: string | undefined): void {
    setEditedParam(null);
    navigation.dispatch(CommonActions.setParams({ [param]: poiId }));
    if (!poiId) locationResult.requestLocation();
  }

  return (
    <>
      <EndpointsCard
        params={params}
        locationStatus={locationResult.location.status}
        onEdit={setEditedParam}
        onSwap={() =>
          navigation.dispatch(CommonActions.setParams({ fromId: params.toId, toId: params.fromId }))
        }
        onBack={navigation.goBack}
      />
      <DirectionsMap
        directions={directions}
        location={locationResult.location}
        selectedStepIndex={selectedStepIndex}
        height={height - sheetHeight + radii.sheet}
      />
      <DirectionsSheet collapsedHeight={sheetHeight} ref={sheetRef}>
        <DirectionsPanel
          params={params}
          directions={directions}
          locationResult={locationResult}
          selectedStepIndex={selectedStepIndex}
          onStepPress={toggleStep}
          onEdit={setEditedParam}
        />
      </DirectionsSheet>
      {editedParam && (
        <PoiPickerSheet
          title={t(`directions.endpoints.${editedParam}.choose`)}
          onClose={() => setEditedParam(null)}
          onSelect={poi => setEndpoint(editedParam, poi.id)}
          onSelectLocation={() => setEndpoint(editedParam, undefined)}
        />
      )}
    </>
  );
}
