import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { getErrorMessage } from "@/services/getErrorMessage";
import { Notice } from "@/ui/components/Notice";

type QueryErrorNoticeProps = {
  error: Error | null;
  onRetry(): void;
  title?: string;
  style?: StyleProp<ViewStyle>;
};

/** For a failed query that only one part of the screen depends on. */
export function QueryErrorNotice({
  error,
  onRetry,
  ...props
}: QueryErrorNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice
      {...props}
      tone="danger"
      message={getErrorMessage(error, t)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
