import type { AmenityKind } from "@meltem/api-client";
import Footprints from "lucide-react-native/icons/footprints";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AMENITY_ICONS } from "@/components/poiStyles";
import { Chip } from "@/ui/components/Chip";
import { ChipRow } from "@/ui/components/ChipRow";

type AmenityChipsProps = {
  kinds: AmenityKind[];
  selectedKind: AmenityKind | undefined;
  onKindChange: (kind: AmenityKind | undefined) => void;
  isNearestFirst: boolean;
  /** Undefined while there are no paths to measure along. */
  onNearestPress: (() => void) | undefined;
};

export function AmenityChips({
  kinds,
  selectedKind,
  onKindChange,
  isNearestFirst,
  onNearestPress,
}: AmenityChipsProps): ReactElement {
  const { t } = useTranslation();
  // The kind that the screen opened with goes first, or its chip could be scrolled out of view.
  const [initialKind] = useState(selectedKind);
  const orderedKinds = initialKind ? [...new Set([initialKind, ...kinds])] : kinds;

  return (
    <ChipRow>
      {onNearestPress && (
        <Chip
          icon={Footprints}
          label={t("amenities.nearest")}
          selected={isNearestFirst}
          onPress={onNearestPress}
        />
      )}
      {orderedKinds.map(kind => (
        <Chip
          key={kind}
          icon={AMENITY_ICONS[kind]}
          iconColor="accent"
          label={t(`catalogue.amenityKinds.${kind}`)}
          selected={kind === selectedKind}
          onPress={() => onKindChange(kind === selectedKind ? undefined : kind)}
        />
      ))}
    </ChipRow>
  );
}
