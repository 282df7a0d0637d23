import { useAtomValue } from "jotai";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SiteLocation } from "@/domain/map/location";
import type { LocationResult } from "@/hooks/location";
import { useMapGraphQuery } from "@/hooks/map";
import { stepFreeAtom } from "@/state/stepFree";
import { Button } from "@/ui/components/Button";
import { ClosureAgeBanner } from "./ClosureAgeBanner";
import { ClosureNotices } from "./ClosureNotices";
import { InformationDeskNotice } from "./InformationDeskNotice";
import { LocationPrompt } from "./LocationPrompt";
import { PanelHeading } from "./PanelHeading";
import { RouteSummary } from "./RouteSummary";
import { StepList, type StepListProps } from "./StepList";
import type { DirectionsParams } from "./useDirections";

type DirectionsPanelProps = StepListProps & {
  params: DirectionsParams;
  locationResult: LocationResult<SiteLocation>;
  onEdit: (param: keyof DirectionsParams) => void;
};

/** The sheet's content: the steps, or what is needed before there can be any. */
export function DirectionsPanel(props: DirectionsPanelProps): ReactElement {
  const { t } = useTranslation();
  const stepFree = useAtomValue(stepFreeAtom);
  const hasPaths = Boolean(useMapGraphQuery().data?.edges.length);
  const { params, directions, selectedStepIndex, onStepPress } = props;
  const { from, to, route } = directions;

  if (!hasPaths) return <InformationDeskNotice title={t("directions.noRoute.noMap")} />;
  if (!to || (!params.toId && !params.fromId)) return <EndpointPrompt {...props} param="toId" />;
  if (!from) return <EndpointPrompt {...props} param="fromId" />;
  if (route?.segments.length === 0) {
    return (
      <PanelHeading
        icon={MapPinCheck}
        title={t("directions.arrived.title")}
        message={t("directions.arrived.message")}
      />
    );
  }

  return (
    <>
      <RouteSummary directions={directions} />
      {!route && (
        <InformationDeskNotice
          title={t(stepFree ? "directions.noRoute.stepFree" : "directions.noRoute.any")}
        />
      )}
      <ClosureAgeBanner />
      <ClosureNotices directions={directions} />
      {route && (
        <StepList
          directions={directions}
          selectedStepIndex={selectedStepIndex}
          onStepPress={onStepPress}
        />
      )}
    </>
  );
}

function EndpointPrompt({
  param,
  params,
  locationResult,
  onEdit,
}: DirectionsPanelProps & { param: keyof DirectionsParams }): ReactElement {
  const { t } = useTranslation();
  const chooseAction = {
    label: t(`directions.endpoints.${param}.choose`),
    onPress: () => onEdit(param),
  };
  const isUnknownId = Boolean(params[param]);

  if (!isUnknownId && (params.fromId || params.toId))
    return <LocationPrompt {...locationResult} chooseAction={chooseAction} />;

  const reason = isUnknownId ? "removed" : "empty";
  return (
    <>
      <PanelHeading
        icon={MapPin}
        title={t(`directions.${reason}.title`)}
        message={t(`directions.${reason}.message`)}
      />
      <Button {...chooseAction} />
    </>
  );
}
