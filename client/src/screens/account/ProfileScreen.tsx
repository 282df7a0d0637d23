import Mail from "lucide-react-native/icons/mail";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { CardSkeletons } from "@/components/CardSkeletons";
import { ProfileForm } from "@/components/ProfileForm";
import { QueryState } from "@/components/QueryState";
import { SignedInScreen } from "@/components/SignedInScreen";
import { useAccountQuery } from "@/hooks/account";
import { Card } from "@/ui/components/Card";
import { FactRow } from "@/ui/components/FactRow";
import { FormScrollView } from "@/ui/components/FormScrollView";
import { Text } from "@/ui/components/Text";
import { useBottomPadding } from "@/ui/hooks/useBottomPadding";
import { showToast } from "@/ui/showToast";
import { layout, spacing } from "@/ui/tokens";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useAccountQuery();
  const bottomPadding = useBottomPadding();

  function handleSaved(): void {
    Keyboard.dismiss();
    showToast({ message: t("account.profile.saved") });
  }

  return (
    <SignedInScreen
      title={t("account.profile.title")}
      prompt={{
        reason: "general",
        title: t("account.guest.title"),
        message: t("account.guest.message"),
      }}
    >
      <QueryState query={query} skeleton={<CardSkeletons rowCounts={[1, 3]} />}>
        {account => (
          <FormScrollView contentContainerStyle={[layout.content, bottomPadding]}>
            <Card style={styles.email}>
              <FactRow icon={Mail} label={t("signIn.email")} value={account.email} />
              <Text variant="caption" color="textSecondary">
                {t("account.profile.emailHint")}
              </Text>
            </Card>
            <Card style={styles.form}>
              <ProfileForm guardsChanges submitLabel={t("common.save")} onSaved={handleSaved} />
            </Card>
          </FormScrollView>
        )}
      </QueryState>
    </SignedInScreen>
  );
}

const styles = StyleSheet.create({
  email: { gap: spacing.xs, paddingTop: spacing.md },
  form: { gap: spacing.lg },
});
