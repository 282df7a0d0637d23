import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { getPoiStyle, type PoiStyle } from "@/components/poiStyles";
import type { SiteLocation } from "@/domain/map/location";
import { usePois } from "@/hooks/map";
import { Divider } from "@/ui/components/Divider";
import { Icon } from "@/ui/components/Icon";
import { IconButton } from "@/ui/components/IconButton";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { CELL_MAX_FONT_SCALE, colors, layout, radii, shadows, sizes, spacing } from "@/ui/tokens";
import type { DirectionsParams } from "./useDirections";

type EndpointProps = {
  params: DirectionsParams;
  locationStatus: SiteLocation["status"];
  onEdit: (param: keyof DirectionsParams) => void;
};

type EndpointsCardProps = EndpointProps & { onSwap: () => void; onBack: () => void };

export function EndpointsCard({ onSwap, onBack, ...props }: EndpointsCardProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.card, { marginTop: insets.top + spacing.sm }]}>
      <View accessible role="heading" aria-label={t("directions.title")} style={styles.heading} />
      <IconButton
        icon={ChevronLeft}
        variant="transparent"
        aria-label={t("common.back")}
        onPress={onBack}
      />
      <View style={styles.rows}>
        <EndpointRow {...props} param="fromId" />
        <Divider />
        <EndpointRow {...props} param="toId" />
      </View>
      <IconButton icon={ArrowDownUp} aria-label={t("directions.swap")} onPress={onSwap} />
    </View>
  );
}

function EndpointRow({
  param,
  params,
  locationStatus,
  onEdit,
}: EndpointProps & { param: keyof DirectionsParams }): ReactElement {
  const { t } = useTranslation();
  const poiId = params[param];
  const poi = usePois().find(({ id }) => id === poiId);
  const canUseLocation = locationStatus === "onSite" || locationStatus === "locating";
  const isLocation = !poiId && canUseLocation && (param === "fromId" || Boolean(params.fromId));

  function getContent(): PoiStyle & { text: string } {
    if (poi) return { ...getPoiStyle(poi), text: poi.name };
    if (isLocation) return { icon: LocateFixed, color: "accent", text: t("map.myLocation") };
    return {
      icon: CircleDashed,
      color: "textSecondary",
      text: t(`directions.endpoints.${param}.choose`),
    };
  }
  const { icon, color, text } = getContent();

  return (
    <Touchable
      aria-label={joinLabels(t(`directions.endpoints.${param}.label`), text)}
      onPress={() => onEdit(param)}
      style={styles.row}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="label"
        color={poi || isLocation ? "text" : "textSecondary"}
        numberOfLines={1}
        maxFontSizeMultiplier={CELL_MAX_FONT_SCALE}
        style={layout.fill}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.control,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.gutter,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  // The screen shows no title, so this names it for screen readers.
  heading: { position: "absolute", top: 0, left: 0, width: 1, height: 1 },
  rows: { flex: 1, marginLeft: 2, marginRight: spacing.md },
  row: { ...layout.row, gap: spacing.sm, minHeight: sizes.touchTarget },
});
