import type { ResidenceDetails } from "@meltem/api-client";
import Bath from "lucide-react-native/icons/bath";
import BedDouble from "lucide-react-native/icons/bed-double";
import Scaling from "lucide-react-native/icons/scaling";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/ui/components/Badge";
import { layout } from "@/ui/tokens";

export function ResidenceFacts({ residence }: { residence: ResidenceDetails }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible style={layout.wrap}>
      <Badge icon={BedDouble} label={t("living.bedroomCount", { count: residence.bedrooms })} />
      <Badge icon={Bath} label={t("living.bathroomCount", { count: residence.bathrooms })} />
      <Badge icon={Scaling} label={t("common.area", { size: residence.sizeM2 })} />
    </View>
  );
}
