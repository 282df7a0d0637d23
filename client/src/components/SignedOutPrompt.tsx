import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import type { SignInReason } from "@/domain/signInReason";
import type { Action } from "@/ui/components/Button";
import { EmptyState } from "@/ui/components/EmptyState";
import { illustrations } from "@/ui/tokens";

type SignedOutPromptProps = {
  reason: SignInReason;
  title: string;
  /** What signing in gives on this screen. */
  message: string;
  /** One of `illustrations`. */
  picture?: number;
  secondaryAction?: Action;
};

export function SignedOutPrompt({
  reason,
  title,
  message,
  picture = illustrations.signIn,
  secondaryAction,
}: SignedOutPromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyState
        picture={picture}
        title={title}
        message={message}
        action={{
          label: t("signIn.action"),
          onPress: () => navigation.navigate("SignIn", { reason }),
        }}
        secondaryAction={secondaryAction}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
