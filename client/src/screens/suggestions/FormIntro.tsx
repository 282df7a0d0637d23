import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { useIsTextLarge } from "@/ui/hooks/useIsTextLarge";
import { colors, illustrations, radii, spacing } from "@/ui/tokens";

export function FormIntro(): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.intro}>
      <View style={styles.text}>
        <Text variant="titleSmall">{t("suggestions.form.headline")}</Text>
        <Text variant="caption" color="textSecondary">
          {t("suggestions.form.explanation")}
        </Text>
      </View>
      {!isTextLarge && <Picture source={illustrations.emptyPlan} style={styles.picture} />}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexDirection: "row",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.accentSoft,
  },
  text: { flex: 1, gap: spacing.xs, padding: spacing.lg },
  picture: { width: "36%" },
});
