import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLocationProblem } from "@/components/map/useLocationProblem";
import type { SiteLocation } from "@/domain/map/location";
import type { LocationResult } from "@/hooks/location";
import { type Action, Button } from "@/ui/components/Button";
import { PanelHeading } from "./PanelHeading";

type LocationPromptProps = LocationResult<SiteLocation> & { chooseAction: Action };

/** Shown while one end of the route is the visitor's location, and that is not known. */
export function LocationPrompt({
  location,
  requestLocation,
  chooseAction,
}: LocationPromptProps): ReactElement {
  const { t } = useTranslation();
  const problem = useLocationProblem(location, requestLocation);

  if (problem) {
    return (
      <>
        <PanelHeading
          icon={problem.icon}
          title={problem.title}
          message={t("directions.start.pickInstead")}
        />
        <Button {...chooseAction} />
        <Button {...problem.action} variant="secondary" />
      </>
    );
  }

  const isLocating = location.status === "locating";
  return (
    <>
      <PanelHeading
        icon={LocateFixed}
        title={t(isLocating ? "map.location.locating" : "directions.start.title")}
        message={t("directions.start.privacy")}
      />
      <Button
        label={t("directions.start.useLocation")}
        loading={isLocating}
        onPress={requestLocation}
      />
      <Button {...chooseAction} variant="secondary" />
    </>
  );
}
