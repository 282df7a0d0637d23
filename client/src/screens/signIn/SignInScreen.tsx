import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { SignInReason } from "@/domain/signInReason";
import { useIsSignedIn } from "@/hooks/session";
import { Button } from "@/ui/components/Button";
import { FocusedStatusBar } from "@/ui/components/FocusedStatusBar";
import { FormScrollView } from "@/ui/components/FormScrollView";
import { IconButton } from "@/ui/components/IconButton";
import { Picture } from "@/ui/components/Picture";
import { Screen } from "@/ui/components/Screen";
import { Scrim } from "@/ui/components/Scrim";
import { Text } from "@/ui/components/Text";
import { colors, illustrations, radii, spacing } from "@/ui/tokens";
import { PrivacyLink } from "./PrivacyLink";
import { SignInForm } from "./SignInForm";

type SignInScreenProps = StaticScreenProps<{ reason?: SignInReason } | undefined>;

export function SignInScreen({ route }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  const reason = route.params?.reason ?? "general";

  useEffect(() => {
    if (isSignedIn) navigation.goBack();
  }, [isSignedIn, navigation]);

  return (
    <Screen background="surface">
      <FocusedStatusBar style="light" />
      <FormScrollView bounces={false} contentContainerStyle={styles.content}>
        <Picture source={illustrations.signIn} style={styles.picture}>
          <Scrim edge="top" height={insets.top + spacing.xxl} />
        </Picture>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xs }]}>
          <View style={styles.introduction}>
            <Text variant="titleSmall" color="accent">
              {t("common.appName")}
            </Text>
            <Text role="heading" variant="title">
              {t(`signIn.title.${reason}`)}
            </Text>
            <Text color="textSecondary">{t("signIn.explanation")}</Text>
          </View>
          <SignInForm />
          <Button variant="link" label={t("signIn.keepBrowsing")} onPress={navigation.goBack} />
          <PrivacyLink />
        </View>
      </FormScrollView>
      <IconButton
        icon={X}
        variant="surface"
        aria-label={t("common.close")}
        onPress={navigation.goBack}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  picture: { flexGrow: 1, minHeight: 150 },
  panel: {
    gap: spacing.sm,
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  introduction: { gap: spacing.xs, marginBottom: spacing.sm },
  closeButton: { position: "absolute", left: spacing.gutter },
});
