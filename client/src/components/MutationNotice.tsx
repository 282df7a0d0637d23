import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsOffline } from "@/hooks/useIsOffline";
import { isRetryableError } from "@/services/ApiError";
import { getErrorMessage } from "@/services/getErrorMessage";
import { Notice } from "@/ui/components/Notice";

type MutationNoticeProps = {
  error: Error | null;
  onRetry(): void;
};

/** Goes beside a write button: says that it is disabled offline, or why the last write failed. */
export function MutationNotice({ error, onRetry }: MutationNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) {
    const message = t("common.offline.writeDisabled");
    return <Notice tone="warning" icon={WifiOff} message={message} />;
  }
  if (!error) return null;

  return (
    <Notice
      tone="danger"
      message={getErrorMessage(error, t)}
      action={isRetryableError(error) ? { label: t("common.retry"), onPress: onRetry } : undefined}
    />
  );
}
