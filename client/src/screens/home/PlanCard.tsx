import { useNavigation } from "@react-navigation/native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/ui/components/Card";
import { Icon } from "@/ui/components/Icon";
import { Text } from "@/ui/components/Text";
import { joinLabels } from "@/ui/joinLabels";
import { colors, layout, radii, sizes } from "@/ui/tokens";

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card
      aria-label={joinLabels(t("home.planTitle"), t("home.planMessage"))}
      onPress={() => navigation.navigate("SuggestDay")}
      style={styles.card}
    >
      <View style={layout.fill}>
        <Text variant="subheading" color="textInverse">
          {t("home.planTitle")}
        </Text>
        <Text variant="caption" color="textInverse">
          {t("home.planMessage")}
        </Text>
      </View>
      <View style={styles.arrow}>
        <Icon icon={ArrowRight} color="accent" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, backgroundColor: colors.accent },
  arrow: {
    padding: (sizes.iconButton - sizes.icon) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
