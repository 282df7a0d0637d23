import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { MutationNotice } from "@/components/MutationNotice";
import { useDeleteAccountMutation } from "@/hooks/account";
import { useIsOffline } from "@/hooks/useIsOffline";
import { Button } from "@/ui/components/Button";
import { ConfirmSheet } from "@/ui/components/ConfirmSheet";
import { Footer } from "@/ui/components/Footer";
import { showToast } from "@/ui/showToast";

export function DeleteAccountFooter({ isBlocked }: { isBlocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = useIsOffline() || isBlocked;
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useDeleteAccountMutation(() => {
    navigation.goBack();
    showToast({ message: t("account.deletion.done") });
  });

  function closeSheet(): void {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <>
      <Footer>
        <Button
          variant="danger"
          label={t("account.deletion.action")}
          disabled={isDisabled}
          onPress={() => setIsConfirming(true)}
        />
      </Footer>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t("account.deletion.confirmTitle")}
        message={t("account.deletion.confirmMessage")}
        confirmLabel={t("account.deletion.confirm")}
        cancelLabel={t("account.deletion.keep")}
        closeLabel={t("common.close")}
        loading={mutation.isPending}
        disabled={isDisabled}
        onConfirm={mutation.mutate}
        onClose={closeSheet}
      >
        <MutationNotice error={mutation.error} onRetry={mutation.mutate} />
      </ConfirmSheet>
    </>
  );
}
