import type { UseQueryResult } from "@tanstack/react-query";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useIsOffline } from "@/hooks/useIsOffline";
import { getErrorMessage } from "@/services/getErrorMessage";
import { ScreenBanner } from "@/ui/components/ScreenBanner";
import { OfflineBanner } from "./OfflineBanner";

type StaleDataBannerProps = {
  query: UseQueryResult;
  offlineMessage?: string;
  style?: StyleProp<ViewStyle>;
};

/** Says why the content below may be out of date: the phone is offline, or a refresh failed. */
export function StaleDataBanner({
  query,
  offlineMessage,
  style,
}: StaleDataBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) return <OfflineBanner message={offlineMessage} style={style} />;
  if (!query.isRefetchError || query.isFetching) return null;

  return (
    <ScreenBanner
      icon={CircleAlert}
      message={getErrorMessage(query.error, t)}
      action={{ label: t("common.retry"), onPress: query.refetch }}
      style={style}
    />
  );
}
