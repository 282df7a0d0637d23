import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { ScreenBanner } from "@/ui/components/ScreenBanner";

type CapacityErrorBannerProps = { onRetry(): void; style?: StyleProp<ViewStyle> };

/** Goes above sessions that come from the saved schedule because the live request failed. */
export function CapacityErrorBanner({ onRetry, style }: CapacityErrorBannerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScreenBanner
      icon={CircleAlert}
      message={t("events.sessions.capacityFailed")}
      action={{ label: t("common.retry"), onPress: onRetry }}
      style={style}
    />
  );
}
