import { createURL } from "expo-linking";
import ShareIcon from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import { IconButton } from "@/ui/components/IconButton";
import { showToast } from "@/ui/showToast";

type ShareButtonProps = {
  /** The text above the link. */
  message: string;
  /** The deep link's path, such as `venues/<id>`. */
  path?: string;
  variant?: "surface" | "field";
};

export function ShareButton({
  message,
  path,
  variant = "surface",
}: ShareButtonProps): ReactElement {
  const { t } = useTranslation();

  async function shareLink(): Promise<void> {
    try {
      // Android ignores the `url` option, so the link is part of the message.
      await Share.share({ message: path ? `${message}\n${createURL(path)}` : message });
    } catch {
      showToast({ type: "error", message: t("venue.shareFailed") });
    }
  }

  return (
    <IconButton
      icon={ShareIcon}
      aria-label={t("venue.share")}
      variant={variant}
      onPress={shareLink}
    />
  );
}
