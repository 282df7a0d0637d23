import ExternalLink from "lucide-react-native/icons/external-link";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { getDrivingUrl } from "@/services/getDrivingUrl";
import { Button } from "@/ui/components/Button";
import { IconTile } from "@/ui/components/IconTile";
import { sizes } from "@/ui/tokens";
import { PinHeading } from "./PinHeading";
import type { LabelledPoint } from "./useMapSelection";

type PointSummaryProps = { point: LabelledPoint; onClose: () => void };

export function PointSummary({ point, onClose }: PointSummaryProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <>
      <PinHeading
        title={point.label}
        onClose={onClose}
        leading={<IconTile icon={MapPin} color="discover" size={sizes.field} />}
      />
      <Button
        icon={ExternalLink}
        label={t("arrival.openInMaps")}
        onPress={() => openUrl(getDrivingUrl(point))}
      />
    </>
  );
}
