import { openBrowserAsync } from "expo-web-browser";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native";
import { isWebUrl } from "@/domain/webUrl";
import { Touchable } from "@/ui/components/Touchable";
import { showToast } from "@/ui/showToast";

type ExternalLinkProps = { url: string; children: ReactNode };

function useOpenWebPage(): (url: string) => void {
  const { t } = useTranslation();

  function showError(): void {
    showToast({ type: "error", message: t("article.linkFailed") });
  }

  return url => {
    if (isWebUrl(url)) {
      openBrowserAsync(url).catch(showError);
    } else {
      showError();
    }
  };
}

/** A link within a line of text. */
export function ExternalLink({ url, children }: ExternalLinkProps): ReactElement {
  const openWebPage = useOpenWebPage();

  return (
    <Text role="link" onPress={() => openWebPage(url)}>
      {children}
    </Text>
  );
}

/** A link around a picture. */
export function ExternalBlockLink({ url, children }: ExternalLinkProps): ReactElement {
  const openWebPage = useOpenWebPage();

  return (
    <Touchable role="link" aria-label={url} onPress={() => openWebPage(url)}>
      {children}
    </Touchable>
  );
}
