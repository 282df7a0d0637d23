import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/ui/components/Button";
import { Card } from "@/ui/components/Card";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { illustrations, radii, spacing } from "@/ui/tokens";

export function GuestCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card padded={false}>
      <Picture source={illustrations.home} style={styles.picture} />
      <View style={styles.body}>
        <Text role="heading" variant="titleSmall">
          {t("account.guest.title")}
        </Text>
        <Text color="textSecondary">{t("account.guest.message")}</Text>
        <Button
          label={t("signIn.action")}
          onPress={() => navigation.navigate("SignIn")}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { height: 112, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  body: { gap: spacing.xs, padding: spacing.lg },
  button: { marginTop: spacing.sm },
});
