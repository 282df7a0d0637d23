import type { Venue } from "@meltem/api-client";
import Utensils from "lucide-react-native/icons/utensils";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { EmptyState } from "@/ui/components/EmptyState";

export function NoTableService({ venue }: { venue: Venue }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <EmptyState
      icon={Utensils}
      iconColor="dine"
      title={t("tables.noService.title")}
      message={t("tables.noService.message", { venue: venue.name })}
      action={{ label: t("tables.noService.call"), onPress: () => openUrl(`tel:${venue.phone}`) }}
    />
  );
}
