import LogOut from "lucide-react-native/icons/log-out";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSignOutMutation } from "@/hooks/session";
import { ConfirmSheet } from "@/ui/components/ConfirmSheet";
import { ListRow } from "@/ui/components/ListRow";

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const mutation = useSignOutMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={LogOut}
        iconColor="textSecondary"
        title={t("account.signOut.action")}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t("account.signOut.title")}
        message={t("account.signOut.message")}
        confirmLabel={t("account.signOut.action")}
        cancelLabel={t("common.cancel")}
        closeLabel={t("common.close")}
        loading={mutation.isPending}
        onConfirm={mutation.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
