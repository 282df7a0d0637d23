import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Trans, useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { sizes, spacing } from "@/ui/tokens";

export function PrivacyLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const underline = <Text variant="caption" color="textSecondary" style={styles.underline} />;

  return (
    <Touchable
      role="link"
      aria-label={t("privacy.title")}
      onPress={() => navigation.navigate("Privacy")}
      style={styles.link}
    >
      <Text variant="caption" color="textSecondary" align="center">
        <Trans t={t} i18nKey="privacy.signInLink" components={{ underline }} />
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: "center", marginTop: -spacing.sm },
  underline: { textDecorationLine: "underline" },
});
