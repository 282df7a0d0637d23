import { Alert } from "@mantine/core";
import { useNetwork } from "@mantine/hooks";
import { WifiOff } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { online } = useNetwork();
  if (online) return null;
  return (
    <Alert variant="filled" color="gray.8" icon={<WifiOff size={20} />} mb="md">
      {t("shell.offline")}
    </Alert>
  );
}
