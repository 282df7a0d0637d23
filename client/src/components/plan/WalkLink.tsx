import { useNavigation } from "@react-navigation/native";
import Footprints from "lucide-react-native/icons/footprints";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isGapTooShort, type Leg } from "@/domain/plan/timeline";
import { usePlanFormatters } from "@/hooks/formatters";
import { Icon } from "@/ui/components/Icon";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { layout, sizes, spacing } from "@/ui/tokens";

/** The walk below a stop, which opens its directions. Without a walk, it is only a spacer. */
export function WalkLink({ leg }: { leg: Leg | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLeg } = usePlanFormatters();
  const label = leg && formatLeg(leg);
  if (!leg || !label) return <View style={styles.spacer} />;

  const color = leg.walk.status === "noRoute" || isGapTooShort(leg) ? "warning" : "textSecondary";

  return (
    <Touchable
      aria-label={joinLabels(label, t("plan.walk.directionsTo", { name: leg.to.name }))}
      onPress={() => navigation.navigate("Directions", { fromId: leg.from.id, toId: leg.to.id })}
      style={styles.link}
    >
      <Icon icon={Footprints} size={sizes.iconSmall} color={color} />
      <Text variant="caption" color={color} style={layout.fill}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spacer: { height: spacing.lg },
  link: { ...layout.row, gap: spacing.sm, minHeight: sizes.touchTarget },
});
