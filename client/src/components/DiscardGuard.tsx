import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/ui/components/ConfirmSheet";

/** The back button, Android's back key and the swipe. A saved form leaves by another action. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** Asks before the visitor goes back from a screen that holds unsent text. */
export function DiscardGuard({ hasUnsentText }: { hasUnsentText: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsentText, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <ConfirmSheet
      destructive
      visible={blockedAction !== undefined}
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      closeLabel={t("common.close")}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
