import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useIsOffline } from "@/hooks/useIsOffline";
import { ScreenBanner } from "@/ui/components/ScreenBanner";

type OfflineBannerProps = { message?: string; style?: StyleProp<ViewStyle> };

/** Renders nothing while online. */
export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (!isOffline) return null;
  return (
    <ScreenBanner icon={WifiOff} message={message ?? t("common.offline.banner")} style={style} />
  );
}
