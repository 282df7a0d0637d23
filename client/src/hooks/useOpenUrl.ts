import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { showToast } from "@/ui/showToast";

/** Opens a `tel:`, `mailto:` or maps link in another app. A tablet, for one, may have none for it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();

  return url => {
    openURL(url).catch(() => showToast({ type: "error", message: t("common.linkFailed") }));
  };
}
