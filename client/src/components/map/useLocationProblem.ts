import { useNavigation } from "@react-navigation/native";
import { openSettings } from "expo-linking";
import type { LucideIcon } from "lucide-react-native";
import CarFront from "lucide-react-native/icons/car-front";
import LocateOff from "lucide-react-native/icons/locate-off";
import { useTranslation } from "react-i18next";
import type { DeviceLocation, SiteLocation } from "@/domain/map/location";
import type { Action } from "@/ui/components/Button";

interface LocationProblem {
  icon: LucideIcon;
  title: string;
  action: Action;
}

/** Why the visitor's location can't be used, and the remedy. Null if nothing has gone wrong. */
export function useLocationProblem(
  location: SiteLocation | DeviceLocation,
  requestLocation: () => void,
): LocationProblem | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settingsAction = { label: t("map.location.openSettings"), onPress: openSettings };

  switch (location.status) {
    case "denied":
      return {
        icon: LocateOff,
        title: t("map.location.denied"),
        action: location.canAskAgain
          ? { label: t("map.location.allow"), onPress: requestLocation }
          : settingsAction,
      };
    case "imprecise":
      return { icon: LocateOff, title: t("map.location.imprecise"), action: settingsAction };
    case "unavailable":
      return {
        icon: LocateOff,
        title: t("map.location.unavailable"),
        action: { label: t("common.retry"), onPress: requestLocation },
      };
    case "offSite":
      return {
        icon: CarFront,
        title: t("map.location.offSite"),
        action: { label: t("arrival.title"), onPress: () => navigation.navigate("GettingHere") },
      };
    default:
      return null;
  }
}
